import { getPolicy } from '@porchling/functions/domain/policies';
import { Linking } from 'react-native';

import { Button } from '../components/common/Button';
import { ExternalLink } from '../components/common/ExternalLink';
import { ThemedText } from '../components/common/ThemedText';
import { FooterBar } from '../components/layout/FooterBar';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { TitledCard } from '../components/profile/TitledCard';
import { useAdapters } from '../contexts/AdaptersContext';
import { showToast } from '../utils/toasts';

function SupportFooter({ supportEmail }) {
  function openMailApp() {
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
      showToast(`We couldn’t open a mail app. Please write to ${supportEmail}.`, 'error'),
    );
  }

  return (
    <FooterBar>
      <Button label="Email us" icon="mail-outline" onPress={openMailApp} />
    </FooterBar>
  );
}

export function PolicyScreen({ route }) {
  const { policyId } = route.params;
  const { settings } = useAdapters();
  const { title, sections } = getPolicy(policyId, settings);

  return (
    <ScreenFrame>
      <GradientHeader title={title} exitType="back" />
      <ScrollBody
        footer={policyId === 'support' && <SupportFooter supportEmail={settings.supportEmail} />}
      >
        {sections.map(({ heading, paragraphs, links = [] }) => (
          <TitledCard key={heading} title={heading}>
            {paragraphs.map((paragraph) => (
              <ThemedText key={paragraph} selectable>
                {paragraph}
              </ThemedText>
            ))}
            {links.map((link) => (
              <ExternalLink key={link.url} {...link} />
            ))}
          </TitledCard>
        ))}
      </ScrollBody>
    </ScreenFrame>
  );
}

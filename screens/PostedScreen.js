import { describeCondition } from '@porchling/functions/domain/categories';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { Row } from '../components/common/Flex';
import { ItemRow } from '../components/common/ItemRow';
import { ThemedText } from '../components/common/ThemedText';
import { Celebration } from '../components/feedback/Celebration';
import { ShareLinkButton } from '../components/items/ShareLinkButton';
import { FooterBar } from '../components/layout/FooterBar';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { useDisabledReason } from '../hooks/useAvailability';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useEnablePush } from '../hooks/usePushNotifications';
import { joinDetails } from '../utils/labels';

export function PostedScreen({ navigation, route }) {
  const { itemId, title, category, ageRange, condition, photoUrls, previousItemId } =
    route.params.listing;
  const details = joinDetails(ageRange, describeCondition(condition).label);
  const disabledReason = useDisabledReason();
  const isShortWindow = useIsShortWindow();
  const enablePush = useEffectEvent(useEnablePush());

  useEffect(() => {
    enablePush();
  }, []);

  function listAnotherItem() {
    navigation.replace('Give', { defaults: { category, ageRange, condition } });
  }

  return (
    <ScreenFrame>
      <GradientHeader exitType="close" overline="Thank you for giving" title="It’s posted" />
      <ScrollBody
        contentContainerStyle={styles.content}
        footer={
          <FooterBar hint={disabledReason}>
            <Row wraps gap="sm">
              <ShareLinkButton item={{ id: itemId, title }} style={styles.action} />
              <Button
                label="List another"
                disabledReason={disabledReason}
                onPress={listAnotherItem}
                style={styles.action}
              />
            </Row>
            {!isShortWindow && (
              <Button label="Done" variant="plain" onPress={() => navigation.goBack()} />
            )}
          </FooterBar>
        }
      >
        <Celebration
          illustration="partyPopper"
          title={previousItemId ? 'Its journey continues!' : 'Ready for a new home!'}
          message="Families nearby can see it now. We’ll tell you when one asks."
        />
        <ItemRow
          title={title}
          details={details}
          photoUrl={photoUrls[0]}
          onPress={() => navigation.replace('ItemDetail', { itemId })}
        >
          <ThemedText variant="caption" color="secondaryText">
            {details}
          </ThemedText>
        </ItemRow>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  action: { flexGrow: 1 },
});

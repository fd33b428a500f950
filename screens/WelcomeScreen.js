import { StyleSheet, useWindowDimensions } from 'react-native';

import { BrandHeading } from '../components/common/BrandHeading';
import { Button } from '../components/common/Button';
import { ThemedText } from '../components/common/ThemedText';
import { Touchable } from '../components/common/Touchable';
import { FooterBar } from '../components/layout/FooterBar';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { BenefitList } from '../components/welcome/BenefitList';
import { SIZES, SPACING } from '../constants/theme';
import { markWelcomeSeen } from '../stores/sessionStore';

const MARK_WINDOW_HEIGHT_RATIO = 0.1;

export function WelcomeScreen({ navigation }) {
  const markSize = useWindowDimensions().height * MARK_WINDOW_HEIGHT_RATIO;

  function openBrowse() {
    markWelcomeSeen();
    navigation.popTo('Tabs', { screen: 'Browse' });
  }

  return (
    <ScreenFrame>
      <GradientHeader>
        <Touchable label="Skip" onPress={openBrowse} style={styles.skipButton}>
          <ThemedText variant="label" color="onPrimary">
            Skip
          </ThemedText>
        </Touchable>
        <BrandHeading markSize={markSize} style={styles.heading} />
      </GradientHeader>
      <ScrollBody
        contentContainerStyle={styles.content}
        footer={
          <FooterBar hint="Next, we’ll ask roughly where you are.">
            <Button label="Get started" onPress={openBrowse} />
          </FooterBar>
        }
      >
        <BenefitList />
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  skipButton: { alignSelf: 'flex-end', alignItems: 'center', justifyContent: 'center' },
  heading: { marginTop: -SIZES.touchTarget, paddingBottom: SPACING.sm },
  content: { justifyContent: 'center' },
});

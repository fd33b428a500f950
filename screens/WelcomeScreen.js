import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandHeading } from '../components/common/BrandHeading';
import { Button } from '../components/common/Button';
import { ThemedText } from '../components/common/ThemedText';
import { Touchable } from '../components/common/Touchable';
import { FooterBar } from '../components/layout/FooterBar';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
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
      {/* The header scrolls too, because with large text it fills most of a small window. */}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <GradientHeader>
          <Touchable label="Skip" onPress={openBrowse} style={styles.skipButton}>
            <ThemedText variant="label" color="onPrimary">
              Skip
            </ThemedText>
          </Touchable>
          <BrandHeading markSize={markSize} style={styles.heading} />
        </GradientHeader>
        <View style={styles.benefits}>
          <BenefitList />
        </View>
      </ScrollView>
      <FooterBar hint="Next, we’ll ask roughly where you are.">
        <Button label="Get started" onPress={openBrowse} />
      </FooterBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  skipButton: { alignSelf: 'flex-end', alignItems: 'center', justifyContent: 'center' },
  heading: { marginTop: -SIZES.touchTarget, paddingBottom: SPACING.sm },
  content: { flexGrow: 1 },
  benefits: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
  },
});

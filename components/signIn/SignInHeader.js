import { TAGLINE } from '@porchling/functions/domain/brand';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { BrandMark } from '../common/BrandMark';
import { Column } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { GradientHeader } from '../layout/GradientHeader';

/** In a shorter window, the tall header and the keyboard would leave no room for the email field. */
const MIN_TALL_HEADER_WINDOW_HEIGHT = 780;

export function SignInHeader() {
  const { height, fontScale } = useWindowDimensions();

  if (height / fontScale < MIN_TALL_HEADER_WINDOW_HEIGHT) {
    return (
      <GradientHeader
        exitType="close"
        overline="Welcome to"
        title="Porchling"
        trailing={<BrandMark size={SIZES.touchTarget} />}
      />
    );
  }
  return (
    <GradientHeader exitType="close">
      <Column gap="xs" style={styles.brand}>
        <BrandMark />
        <ThemedText role="heading" variant="title" color="onPrimary">
          Porchling
        </ThemedText>
        <ThemedText color="onPrimary" align="center">
          {TAGLINE}
        </ThemedText>
      </Column>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', marginTop: -SPACING.sm, paddingBottom: SPACING.sm },
});

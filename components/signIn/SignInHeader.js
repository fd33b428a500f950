import { StyleSheet, useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { BrandHeading } from '../common/BrandHeading';
import { BrandMark } from '../common/BrandMark';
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
      <BrandHeading style={styles.brand} />
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm },
});

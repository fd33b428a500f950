import { TAGLINE } from '@porchling/functions/domain/brand';
import { StyleSheet } from 'react-native';

import { BrandMark } from './BrandMark';
import { Column } from './Flex';
import { ThemedText } from './ThemedText';

/** The mark, name and tagline, for the inside of a `GradientHeader`. */
export function BrandHeading({ markSize, style }) {
  return (
    <Column gap="xs" style={[styles.heading, style]}>
      <BrandMark size={markSize} />
      <ThemedText role="heading" variant="title" color="onPrimary">
        Porchling
      </ThemedText>
      <ThemedText color="onPrimary" align="center">
        {TAGLINE}
      </ThemedText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', pointerEvents: 'none' },
});

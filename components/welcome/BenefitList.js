import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { Illustration } from '../feedback/Illustration';

const ILLUSTRATION_SIZE = 68;

const BENEFITS = [
  {
    illustration: 'teddyBear',
    title: 'Always free',
    text: 'Outgrown clothes, toys and gear. No selling, no swapping.',
  },
  {
    illustration: 'houseWithGarden',
    title: 'Right nearby',
    text: 'Send a friendly note, then pick it up from a neighbor’s porch.',
  },
  {
    illustration: 'locked',
    title: 'Private',
    text: 'Others see just your first name, area and rough distance.',
  },
];

export function BenefitList() {
  const isCompact = useIsShortWindow();
  return (
    <Column gap={isCompact ? 'sm' : 'md'}>
      {BENEFITS.map(({ illustration, title, text }) => (
        <Card key={title} accessible style={[styles.card, isCompact && styles.compactCard]}>
          <Illustration name={illustration} maxSize={isCompact ? SIZES.field : ILLUSTRATION_SIZE} />
          <Column fills gap="xxs">
            <ThemedText variant="cardTitle">{title}</ThemedText>
            <ThemedText variant={isCompact ? 'caption' : 'body'} color="secondaryText">
              {text}
            </ThemedText>
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  compactCard: { padding: SPACING.sm },
});

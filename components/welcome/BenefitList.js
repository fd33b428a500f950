import { StyleSheet } from 'react-native';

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
    text: 'Families see only your first name, neighborhood and rough distance.',
  },
];

export function BenefitList() {
  return (
    <Column>
      {BENEFITS.map(({ illustration, title, text }) => (
        <Card key={title} accessible style={styles.card}>
          <Illustration name={illustration} maxSize={ILLUSTRATION_SIZE} />
          <Column fills gap="xxs">
            <ThemedText variant="cardTitle">{title}</ThemedText>
            <ThemedText color="secondaryText">{text}</ThemedText>
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});

import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

export function TitledCard({ title, children }) {
  return (
    <Card>
      <ThemedText role="heading" variant="cardTitle">
        {title}
      </ThemedText>
      {children}
    </Card>
  );
}

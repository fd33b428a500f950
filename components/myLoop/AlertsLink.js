import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Card } from '../common/Card';
import { MenuRow } from '../common/MenuRow';

export function AlertsLink() {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <MenuRow
        icon="sparkles-outline"
        label="Your alerts"
        description="Hear about new matches"
        onPress={() => navigation.navigate('Alerts')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});

import { Linking, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from '../common/Button';
import { Row } from '../common/Flex';

export const OPEN_SETTINGS_ACTION = {
  label: 'Open Settings',
  onPress: () => Linking.openSettings(),
};

/** The buttons inside a `Banner`. Each of `actions` holds the props of `Button`. */
export function BannerActions({ actions }) {
  return (
    <Row wraps gap="sm" style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} isCompact variant="surface" {...action} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Row } from '../common/Flex';
import { ItemRow } from '../common/ItemRow';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';

const UNREAD_TAG = { label: 'New', icon: 'notifications' };

/** An `ItemRow` that shows a `description` from utils/myLoopRows.js and opens its route. */
export function LoopRow({
  description: { tag, caption, route },
  isUnread = false,
  action,
  ...itemRowProps
}) {
  const navigation = useNavigation();
  const tags = [tag, isUnread && UNREAD_TAG].filter(Boolean);

  return (
    <ItemRow
      details={[caption, ...tags.map(({ label }) => label)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(route.name, route.params)}
      action={action && <View style={styles.action}>{action}</View>}
      {...itemRowProps}
    >
      {Boolean(caption) && (
        <ThemedText variant="caption" color="secondaryText">
          {caption}
        </ThemedText>
      )}
      {tags.length > 0 && (
        <Row wraps gap="xs">
          {tags.map((tagProps) => (
            <Tag key={tagProps.label} {...tagProps} />
          ))}
        </Row>
      )}
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

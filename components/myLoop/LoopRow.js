import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { joinLabelParts } from '../../utils/accessibility';
import { Row } from '../common/Flex';
import { ItemRow } from '../common/ItemRow';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { OpenChatButton } from '../items/OpenChatButton';

const UNREAD_TAG = { label: 'Updated', icon: 'notifications' };

/** An `ItemRow` that shows a `description` from utils/myLoopRows.js and opens its route. */
export function LoopRow({
  title,
  description: { tag, caption, route, threadId },
  isUnread = false,
  action,
  ...itemRowProps
}) {
  const navigation = useNavigation();
  const tags = [tag, isUnread && UNREAD_TAG].filter(Boolean);
  const button = threadId ? (
    <OpenChatButton
      isCompact
      variant="tinted"
      label="Chat"
      accessibilityLabel={`Chat: ${title}`}
      threadId={threadId}
    />
  ) : (
    action
  );

  return (
    <ItemRow
      title={title}
      details={joinLabelParts(caption, ...tags.map(({ label }) => label))}
      onPress={() => navigation.navigate(route.name, route.params)}
      action={button && <View style={styles.action}>{button}</View>}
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

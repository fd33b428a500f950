import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMessageDraft } from '../../hooks/useMessages';
import { Column } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { Banner } from '../feedback/Banner';
import { StatusBanner } from '../feedback/StatusBanner';

/** Follows the last message. Every cause has the same wording, so that a block is never revealed. */
export function ClosedThreadNotice({ thread }) {
  const draft = useMessageDraft(thread.id);
  const message = thread.handedOverAt
    ? 'The item was handed over, and this chat has ended.'
    : 'The pickup was cancelled, so this chat has ended.';
  useAnnouncement(message);

  return (
    <Column gap="sm" style={styles.notice}>
      {Boolean(draft.text) && (
        <Banner icon="alert-circle-outline" message="Not sent">
          <ThemedText selectable variant="caption">
            {draft.text}
          </ThemedText>
        </Banner>
      )}
      <StatusBanner />
      <Banner icon="information-circle-outline" tone="accent" message={message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: SPACING.sm },
});

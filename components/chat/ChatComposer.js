import { TEXT_LIMITS } from '@porchling/functions/domain/limits';
import { createTextSchema } from '@porchling/functions/domain/textSchemas';
import { TextInput, View } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../contexts/ThemeContext';
import { useDisabledReason } from '../../hooks/useAvailability';
import { useMessageDraft } from '../../hooks/useMessages';
import { Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { StatusBanner } from '../feedback/StatusBanner';
import { FieldError } from '../forms/FieldFrame';
import { FooterBar } from '../layout/FooterBar';
import { ShortcutChips } from './ShortcutChips';

const MAX_INPUT_HEIGHT = 120;
/** A longer name would wrap the placeholder and make the empty input taller. */
const MAX_PLACEHOLDER_NAME_LENGTH = 12;

const messageSchema = createTextSchema('message');

/** Calls `onSend(text)` with a valid, normalized message. Text over the limit is never truncated. */
export function ChatComposer({ thread, onOpenSheet, onSend }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const draft = useMessageDraft(thread.id);
  const disabledReason = useDisabledReason();
  const { error } = messageSchema.safeParse(draft.text);
  const { firstName } = thread.otherFamily;
  const isTooLong = draft.text.length > TEXT_LIMITS.message.max;

  function sendDraft() {
    const { success, data: text } = messageSchema.safeParse(draft.takeText());
    if (success) onSend(text);
  }

  return (
    <FooterBar>
      <StatusBanner isCompact offlineMessage="You’re offline. Reconnect to send." />
      <ShortcutChips
        thread={thread}
        canSend={!disabledReason}
        onOpenSheet={onOpenSheet}
        onSend={onSend}
      />
      <Row gap="sm" style={styles.row}>
        <View style={[styles.inputFrame, isTooLong && styles.invalidFrame]}>
          <TextInput
            multiline
            aria-label="Message"
            placeholder={
              firstName.length > MAX_PLACEHOLDER_NAME_LENGTH ? 'Message' : `Message ${firstName}`
            }
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.accent}
            value={draft.text}
            onChangeText={draft.setText}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="filled"
          disabledReason={disabledReason}
          disabled={Boolean(error)}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </Row>
      <FieldError
        message={isTooLong && error && `${error.issues[0].message} This has ${draft.text.length}.`}
      />
    </FooterBar>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { alignItems: 'flex-end' },
  inputFrame: {
    flex: 1,
    overflow: 'hidden',
    // The input's own padding scrolls with its text.
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  invalidFrame: { borderColor: colors.danger },
  input: {
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  sendButton: { marginBottom: SPACING.xs + SIZES.border },
}));

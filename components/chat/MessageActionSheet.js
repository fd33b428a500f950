import { setStringAsync } from 'expo-clipboard';

import { openReportSheet } from '../../stores/reportStore';
import { showErrorToast, showToast } from '../../utils/toasts';
import { ActionSheet } from '../overlays/ActionMenu';

/** The actions on a `message` from the other family of `thread`. */
export function MessageActionSheet({ message, thread, onClose }) {
  const { id: userId, firstName } = thread.otherFamily;

  function copyText() {
    setStringAsync(message.text).then(() => showToast('Copied'), showErrorToast);
  }

  function reportMessage() {
    openReportSheet({
      targetType: 'message',
      targetId: message._id,
      threadId: thread.id,
      messageText: message.text,
      userId,
      firstName,
    });
  }

  return (
    <ActionSheet
      title={`Message from ${firstName}`}
      actions={[
        { icon: 'copy-outline', label: 'Copy text', onPress: copyText },
        { icon: 'flag-outline', label: 'Report this message', onPress: reportMessage },
      ]}
      onClose={onClose}
    />
  );
}

import { OpenChatButton } from '../items/OpenChatButton';

export function ChatButton({ threadId, title }) {
  return (
    <OpenChatButton
      isCompact
      variant="tinted"
      label="Chat"
      accessibilityLabel={`Chat: ${title}`}
      threadId={threadId}
    />
  );
}

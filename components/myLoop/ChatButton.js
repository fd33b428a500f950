import { useNavigation } from '@react-navigation/native';

import { Button } from '../common/Button';

export function ChatButton({ threadId, title }) {
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant="tinted"
      icon="chatbubble-outline"
      label="Chat"
      accessibilityLabel={`Chat: ${title}`}
      onPress={() => navigation.navigate('Thread', { threadId })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { Button } from '../common/Button';

export function OpenChatButton({ threadId, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Open chat"
      icon="chatbubbles-outline"
      // `pop` returns to a chat that is already in the stack.
      onPress={() => navigation.navigate('Thread', { threadId }, { pop: true })}
      {...buttonProps}
    />
  );
}

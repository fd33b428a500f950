import { useNavigation } from '@react-navigation/native';

import { Button } from '../common/Button';

export function OpenChatButton({ threadId, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Open chat"
      icon="chatbubbles-outline"
      onPress={() => navigation.navigate('Thread', { threadId })}
      {...buttonProps}
    />
  );
}

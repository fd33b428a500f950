import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useSessionStore } from '../../stores/sessionStore';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { PhotoThumbnail } from '../common/Photo';
import { ThemedText } from '../common/ThemedText';

/** Names the action that led to Sign in. Renders nothing unless the `signInTarget` has a prompt. */
export function SignInPrompt() {
  const prompt = useSessionStore((session) => session.signInTarget?.prompt);
  if (!prompt) return null;

  const { text, itemTitle, photoUrl } = prompt;
  return (
    <Card style={styles.card}>
      {photoUrl ? (
        <PhotoThumbnail photoUrl={photoUrl} size={SIZES.field} />
      ) : (
        <IconCircle icon="heart-outline" />
      )}
      <ThemedText style={styles.text}>
        {text}
        {Boolean(itemTitle) && <ThemedText variant="label"> {itemTitle}</ThemedText>}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1 },
});

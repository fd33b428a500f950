import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDisabledReason } from '../../hooks/useAvailability';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { isPickupOverdue, OVERDUE_PICKUP_PROMPT } from '../../utils/threads';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { IconCircle } from '../common/IconCircle';
import { ThemedText } from '../common/ThemedText';
import { ClosedThreadNotice } from './ClosedThreadNotice';

function PromptCard({ icon, tone = 'success', title, message, children }) {
  return (
    <Card style={styles.card}>
      <Row>
        <IconCircle icon={icon} tone={tone} />
        <Column fills gap="xxs">
          <ThemedText role="heading" variant="cardTitle">
            {title}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {message}
          </ThemedText>
        </Column>
      </Row>
      {children && <Column gap="sm">{children}</Column>}
    </Card>
  );
}

function GiverPrompt({ thread, reservationActions, onOpenSheet }) {
  const now = useCurrentTime();
  const { firstName } = thread.otherFamily;
  const { markHandedOver, chooseAnotherFamily, isPending } = reservationActions;
  const buttonProps = { isCompact: true, disabled: isPending, disabledReason: useDisabledReason() };
  const handOverButton = (
    <Button label="Mark handed over" onPress={markHandedOver} {...buttonProps} />
  );

  if (thread.stage === 'completed') {
    return <PromptCard icon="heart" title="All done" message={`${firstName} has it. Thank you!`} />;
  }
  if (thread.stage === 'pickedUp') {
    return (
      <PromptCard
        icon="gift"
        title={`${firstName} picked it up`}
        message="Mark it handed over to count it as kept out of landfill."
      >
        {handOverButton}
      </PromptCard>
    );
  }
  if (!isPickupOverdue(thread, now)) return null;
  return (
    <PromptCard
      icon="time"
      tone="warning"
      title={OVERDUE_PICKUP_PROMPT}
      message="The time you agreed on has passed."
    >
      {handOverButton}
      <Button
        label="Pick a new time"
        variant="tinted"
        onPress={() => onOpenSheet('time')}
        {...buttonProps}
      />
      <Button
        label="Choose another family"
        variant="tinted"
        onPress={chooseAnotherFamily}
        {...buttonProps}
      />
    </PromptCard>
  );
}

function RecipientPrompt({ thread }) {
  const navigation = useNavigation();

  if (thread.stage === 'pickedUp') {
    return (
      <PromptCard
        icon="checkmark"
        title={`We’ve told ${thread.otherFamily.firstName}`}
        message="It will appear in My loop once they mark it handed over."
      />
    );
  }
  if (thread.stage !== 'completed') return null;
  return (
    <PromptCard
      icon="heart"
      title="It’s yours. Enjoy!"
      message="When it’s outgrown, pass it on from My loop."
    >
      <Button
        isCompact
        label="See it in My loop"
        variant="tinted"
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'MyLoop', params: { segment: 'received' } })
        }
      />
    </PromptCard>
  );
}

/** The card under the newest message that says what to do next, if anything. */
export function NextStepCard({ thread, ...giverProps }) {
  if (thread.closed) return <ClosedThreadNotice thread={thread} />;
  if (thread.isGiver) return <GiverPrompt thread={thread} {...giverProps} />;
  return <RecipientPrompt thread={thread} />;
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.xs },
});

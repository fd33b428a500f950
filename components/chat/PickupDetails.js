import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDisabledReason } from '../../hooks/useAvailability';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAcceptPickupTime } from '../../hooks/usePickups';
import { joinLabelParts } from '../../utils/accessibility';
import { formatDayAndTime } from '../../utils/dateFormatting';
import { openInMaps } from '../../utils/maps';
import { getPickupTimeStatus } from '../../utils/threads';
import { Button } from '../common/Button';
import { Divider } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { IconCircle } from '../common/IconCircle';
import { PrivacyNote } from '../common/PrivacyNote';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

const TIME_STATUS_TAGS = {
  agreed: { label: 'Agreed', tone: 'success', icon: 'checkmark' },
  awaitingOther: { label: 'Waiting for a reply', tone: 'warning' },
  awaitingViewer: { label: 'Suggested', tone: 'warning' },
  expired: { label: 'Has passed', tone: 'neutral' },
};

function DetailRow({ icon, editLabel, onEdit, children }) {
  return (
    <Row style={styles.row}>
      <IconCircle icon={icon} />
      <Column fills gap="xxs">
        {children}
      </Column>
      {onEdit && (
        <IconButton icon="create-outline" label={editLabel} onPress={onEdit} style={styles.edit} />
      )}
    </Row>
  );
}

function SpotRow({ thread: { pickupSpot, pickupNote, isGiver }, onEdit }) {
  return (
    <DetailRow icon="location" editLabel="Change pickup spot" onEdit={isGiver && onEdit}>
      <Touchable
        label={joinLabelParts('Open in Maps', pickupSpot, pickupNote)}
        onPress={() => openInMaps(pickupSpot)}
        style={styles.spot}
      >
        <ThemedText variant="caption" color="secondaryText">
          Pickup spot
        </ThemedText>
        <ThemedText variant="cardTitle">{pickupSpot}</ThemedText>
        {Boolean(pickupNote) && <ThemedText>{pickupNote}</ThemedText>}
        <ThemedText variant="captionStrong" color="accent">
          Open in Maps
        </ThemedText>
      </Touchable>
    </DetailRow>
  );
}

function TimeRow({ thread, onEdit }) {
  const now = useCurrentTime();
  const acceptance = useAcceptPickupTime();
  const disabledReason = useDisabledReason();
  const status = getPickupTimeStatus(thread, now);
  const { startsAt } = thread.pickupTime;

  return (
    <>
      <DetailRow icon="time" editLabel="Suggest another time" onEdit={onEdit}>
        <ThemedText variant="caption" color="secondaryText">
          Pickup time
        </ThemedText>

        <ThemedText variant="cardTitle">{formatDayAndTime(startsAt, now)}</ThemedText>
        <Tag {...TIME_STATUS_TAGS[status]} />
      </DetailRow>
      {status === 'awaitingViewer' && (
        <Button
          isCompact
          label="Accept this time"
          isBusy={acceptance.isPending}
          disabledReason={disabledReason}
          onPress={() => acceptance.mutate({ threadId: thread.id, startsAt })}
        />
      )}
    </>
  );
}

/** The pickup spot and time. `onOpenSheet` takes a sheet name of `PickupSheet`. */
export function PickupDetails({ thread, onOpenSheet }) {
  return (
    <Column>
      {Boolean(thread.pickupSpot) && <SpotRow thread={thread} onEdit={() => onOpenSheet('spot')} />}
      {thread.pickupTime && <TimeRow thread={thread} onEdit={() => onOpenSheet('time')} />}
      <Divider />
      <PrivacyNote>Only you and {thread.otherFamily.firstName} can see this</PrivacyNote>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  spot: { gap: SPACING.xxs },
  edit: { marginTop: -SPACING.xs, marginHorizontal: -SPACING.sm },
});

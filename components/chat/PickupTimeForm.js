import { useState } from 'react';

import { useDisabledReason } from '../../hooks/useAvailability';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useProposePickupTime } from '../../hooks/usePickups';
import { formatClockTime, formatDay, formatDayAndTime } from '../../utils/dateFormatting';
import { getErrorMessage } from '../../utils/errors';
import { buildPickupDays } from '../../utils/pickupSchedule';
import { Button } from '../common/Button';
import { Chip, ChipScroller } from '../common/Chip';
import { Column } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { ErrorBanner } from '../feedback/Banner';
import { StatusBanner } from '../feedback/StatusBanner';

function TimeChips({ label, times, selectedTime, formatTime, onSelect }) {
  return (
    <Column gap="xxs">
      <ThemedText variant="captionStrong" color="secondaryText">
        {label}
      </ThemedText>
      <ChipScroller role="radiogroup" aria-label={label}>
        {times.map((time) => (
          <Chip
            key={time}
            role="radio"
            label={formatTime(time)}
            isSelected={time === selectedTime}
            onPress={() => onSelect(time)}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}

export function PickupTimeForm({ thread, onDone }) {
  const days = buildPickupDays(useCurrentTime());
  const disabledReason = useDisabledReason();
  const proposal = useProposePickupTime();
  const [selectedDate, setSelectedDate] = useState(null);
  const [selectedTime, setSelectedTime] = useState(null);
  const day = days.find(({ date }) => date === selectedDate) ?? days[0];
  // The selection becomes invalid when the day changes or the time passes.
  const startsAt = day.periods.flatMap(({ times }) => times).find((time) => time === selectedTime);

  return (
    <>
      <Column gap="sm">
        <TimeChips
          label="Day"
          times={days.map(({ date }) => date)}
          selectedTime={day.date}
          formatTime={formatDay}
          onSelect={setSelectedDate}
        />
        {day.periods.map((period) => (
          <TimeChips
            key={period.label}
            {...period}
            selectedTime={startsAt}
            formatTime={formatClockTime}
            onSelect={setSelectedTime}
          />
        ))}
      </Column>
      <StatusBanner offlineMessage="You’re offline. Reconnect to suggest a time." />
      <ErrorBanner message={proposal.error && getErrorMessage(proposal.error)} />
      <Button
        label={startsAt ? `Suggest ${formatDayAndTime(startsAt)}` : 'Choose a time'}
        isBusy={proposal.isPending}
        disabledReason={disabledReason}
        disabled={!startsAt}
        onPress={() => proposal.mutate({ threadId: thread.id, startsAt }, { onSuccess: onDone })}
      />
    </>
  );
}

import { useState } from 'react';

import { Conversation } from '../components/chat/Conversation';
import { HandOverSheet } from '../components/chat/HandOverSheet';
import { PickupSheet } from '../components/chat/PickupSheet';
import { ThreadFallback } from '../components/chat/ThreadFallback';
import { ThreadHeader } from '../components/chat/ThreadHeader';
import { ThreadItemCard } from '../components/chat/ThreadItemCard';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { useReservationActions } from '../hooks/usePickups';
import { useMarkThreadRead, useThread } from '../hooks/useThreads';

function LoadedThread({ thread }) {
  const reservationActions = useReservationActions(thread);
  const [sheetName, setSheetName] = useState(null);
  const { cancelPickup, handOverResult, clearHandOverResult } = reservationActions;
  const canEditPickup = !thread.closed && thread.stage !== 'completed';
  useMarkThreadRead(thread);

  return (
    <ScreenFrame>
      <ThreadHeader thread={thread} onCancelPickup={cancelPickup} />
      <ThreadItemCard thread={thread} reservationActions={reservationActions} />
      <Conversation
        thread={thread}
        reservationActions={reservationActions}
        onOpenSheet={setSheetName}
      />
      {sheetName && canEditPickup && (
        <PickupSheet
          name={sheetName}
          thread={thread}
          onOpenSheet={setSheetName}
          onClose={() => setSheetName(null)}
        />
      )}
      {handOverResult && (
        <HandOverSheet
          thread={thread}
          addedWeightKg={handOverResult.addedWeightKg}
          onClose={clearHandOverResult}
        />
      )}
    </ScreenFrame>
  );
}

export function ThreadScreen({ route }) {
  const { threadId } = route.params;
  const threadQuery = useThread(threadId);

  // A tapped push can change `threadId` on a mounted screen, and the key resets its state.
  if (threadQuery.data) return <LoadedThread key={threadId} thread={threadQuery.data} />;
  return (
    <ScreenFrame>
      <GradientHeader exitType="back" title="Chat" />
      <ThreadFallback query={threadQuery} />
    </ScreenFrame>
  );
}

import { useNavigation } from '@react-navigation/native';

import { isPermissionError } from '../../utils/errors';
import { Button } from '../common/Button';
import { EmptyState } from '../feedback/EmptyState';
import { QueryFallback } from '../feedback/QueryFallback';
import { ScrollBody } from '../layout/ScrollBody';
import { ChatSkeleton } from './ChatSkeleton';

/** Shown while `query`, of the thread or of its messages, has no usable data. */
export function ThreadFallback({ query }) {
  const navigation = useNavigation();
  // The rules deny a missing thread in the same way as another family's thread.
  const isMissing = query.data === null || (query.error && isPermissionError(query.error));
  return (
    <ScrollBody>
      {isMissing ? (
        <EmptyState illustration="speechBalloon" title="This chat is no longer here">
          <Button
            label="See your chats"
            onPress={() => navigation.popTo('Tabs', { screen: 'Chats' })}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={query} skeleton={<ChatSkeleton />} />
      )}
    </ScrollBody>
  );
}

import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/useAvailability';
import { useModerateReport } from '../../hooks/useReports';
import { formatFirstName } from '../../utils/labels';
import { describeModerationAction, getModerationActions } from '../../utils/moderationActions';
import { Button } from '../common/Button';
import { Row } from '../common/Flex';

export function ModerationButtons({ report }) {
  const offlineReason = useOfflineReason();
  const { runMutation, pendingAction } = useModerateReport(report);
  const actions = getModerationActions(report);
  if (actions.length === 0) return null;

  const subjectName = report.content?.title ?? formatFirstName(report.content?.firstName);
  return (
    <Row wraps gap="sm">
      {actions.map((action) => {
        const { label, isDestructive } = describeModerationAction(action, report);
        return (
          <Button
            key={action}
            isCompact
            variant={isDestructive ? 'danger' : 'tinted'}
            label={label}
            accessibilityLabel={`${label}, report about ${subjectName}`}
            disabledReason={offlineReason}
            disabled={pendingAction !== null}
            isBusy={action === pendingAction}
            onPress={() => runMutation(action)}
            style={styles.button}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});

import { REPORT_REASON_LABELS } from '@porchling/functions/domain/reportSchema';

import { formatElapsedTime } from '../../utils/dateFormatting';
import { formatInlineFirstName, joinDetails } from '../../utils/labels';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { IconCircle } from '../common/IconCircle';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { ModerationButtons } from './ModerationButtons';
import { ReportedContent } from './ReportedContent';

const TARGET_ICONS = { item: 'cube', user: 'person', message: 'chatbubble' };

function getStateTags({ item, reportedUser, lastAction }) {
  return [
    item?.isHidden && { label: 'Listing hidden', icon: 'eye-off-outline', tone: 'danger' },
    reportedUser?.isSuspended && {
      label: 'Account suspended',
      icon: 'pause-circle-outline',
      tone: 'danger',
    },
    !reportedUser && { label: 'Account deleted', tone: 'neutral' },
    lastAction === 'dismiss' && { label: 'Report dismissed', icon: 'checkmark', tone: 'success' },
  ].filter(Boolean);
}

export function ReportCard({ report }) {
  const { targetType, reason, comment, status, reporterFirstName, createdAt } = report;
  const stateTags = getStateTags(report);

  return (
    <Card>
      <Row>
        <IconCircle
          icon={TARGET_ICONS[targetType]}
          tone={status === 'open' ? 'warning' : 'neutral'}
        />
        <Column fills gap="xxs">
          <ThemedText role="heading" variant="cardTitle">
            {REPORT_REASON_LABELS[reason]}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {joinDetails(
              `Reported by ${formatInlineFirstName(reporterFirstName)}`,
              formatElapsedTime(createdAt),
            )}
          </ThemedText>
        </Column>
      </Row>
      {Boolean(comment) && <ThemedText>{comment}</ThemedText>}
      <ReportedContent report={report} />
      {stateTags.length > 0 && (
        <Row wraps gap="sm">
          {stateTags.map((tagProps) => (
            <Tag key={tagProps.label} {...tagProps} />
          ))}
        </Row>
      )}
      <ModerationButtons report={report} />
    </Card>
  );
}

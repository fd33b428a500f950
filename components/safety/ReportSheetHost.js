import { useEffect } from 'react';

import { SIZES } from '../../constants/theme';
import { closeReportSheet, useReportStore } from '../../stores/reportStore';
import { IconCircle } from '../common/IconCircle';
import { ThemedText } from '../common/ThemedText';
import { Sheet } from '../overlays/Sheet';
import { ReportForm } from './ReportForm';

const TARGET_NAMES = { item: 'this item', message: 'this message' };

/** Renders the sheet that `openReportSheet` opens. */
export function ReportSheetHost() {
  const target = useReportStore((state) => state.reportTarget);
  // The store outlives the navigator, which remounts after a crash.
  useEffect(() => closeReportSheet, []);
  if (!target) return null;

  return (
    <Sheet
      title={`Report ${TARGET_NAMES[target.targetType] ?? target.firstName}`}
      subtitle="Only moderators see this."
      leading={<IconCircle icon="flag" tone="danger" size={SIZES.touchTarget} />}
      onClose={closeReportSheet}
    >
      {Boolean(target.messageText) && (
        <ThemedText color="secondaryText" numberOfLines={3}>
          “{target.messageText}”
        </ThemedText>
      )}
      <ReportForm key={target.reportId} target={target} onSent={closeReportSheet} />
    </Sheet>
  );
}

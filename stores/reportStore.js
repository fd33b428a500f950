import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

export const useReportStore = create(() => ({ reportTarget: null }));

/**
 * `target` is `{ targetType, targetId, threadId?, messageText?, userId, firstName, onBlocked? }`.
 * Each opening has one `reportId`, so a retried submission creates one report.
 */
export function openReportSheet(target) {
  useReportStore.setState({ reportTarget: { ...target, reportId: randomUUID() } });
}

export function closeReportSheet() {
  useReportStore.setState({ reportTarget: null });
}

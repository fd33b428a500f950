import { requestConfirmation } from '../stores/dialogStore';
import { playSuccessHaptic } from '../utils/haptics';
import { describeModerationAction } from '../utils/moderationActions';
import { showToast } from '../utils/toasts';
import { useCallableMutation, usePagedCallableQuery } from './useCallable';
import { ITEM_QUERIES } from './useItems';

export function useCreateReport({ shouldBlock, onSuccess }) {
  return useCallableMutation('createReport', {
    invalidatedQueries: shouldBlock ? ITEM_QUERIES : [],
    meta: { hasInlineError: true },
    onSuccess,
  });
}

/** Returns `{ query, reports }` for `status` "open" or "resolved". `reports` is undefined until loaded. */
export function useReports(status) {
  const query = usePagedCallableQuery('listReports', { status }, { staleTime: 0 });
  return { query, reports: query.data?.pages.flatMap((page) => page.reports) };
}

/**
 * Returns `{ runMutation(action), pendingAction }` for `report`.
 * `runMutation` asks for confirmation.
 */
export function useModerateReport(report) {
  const { mutate, isPending, variables } = useCallableMutation('moderateReport', {
    invalidatedQueries: ['listReports', ...ITEM_QUERIES],
    onSuccess(result, { action }) {
      playSuccessHaptic();
      showToast(describeModerationAction(action, report).successMessage);
    },
  });

  async function confirmAction(action) {
    const isConfirmed = await requestConfirmation(describeModerationAction(action, report));
    if (isConfirmed) mutate({ reportId: report.id, action });
  }

  return { runMutation: confirmAction, pendingAction: isPending ? variables.action : null };
}

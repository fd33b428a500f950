import { useState } from 'react';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useReports } from '../../hooks/useReports';
import { EmptyState } from '../feedback/EmptyState';
import { StatusBanner } from '../feedback/StatusBanner';
import { SegmentedControl } from '../forms/SegmentedControl';
import { PagedList } from '../layout/PagedList';
import { ReportCard } from './ReportCard';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
];

const EMPTY_STATES = {
  open: { title: 'No reports are waiting', message: 'New ones appear here, oldest first.' },
  resolved: {
    title: 'Nothing resolved yet',
    message: 'Decided reports stay here, where you can reverse them.',
  },
};

function renderReport({ item: report }) {
  return <ReportCard key={report.id} report={report} />;
}

export function ReportQueue() {
  const [status, setStatus] = useState('open');
  const { query, reports } = useReports(status);
  const refreshProps = usePullToRefresh(query);

  return (
    <PagedList
      query={query}
      rows={reports}
      renderItem={renderReport}
      header={
        <>
          {reports && (
            <StatusBanner offlineMessage="You’re offline. Reconnect to act on reports." />
          )}
          <SegmentedControl
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      emptyState={<EmptyState illustration="shield" {...EMPTY_STATES[status]} />}
      {...refreshProps}
    />
  );
}

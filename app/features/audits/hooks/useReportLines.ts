import { useMemo } from 'react';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { type AuditLine, listAuditLines } from '@app/api/generated';
import { fetchAllPages } from '@app/api/pagination';
import { type Buckets, createBuckets } from '@app/domain/replica/buckets';
import { useAppSelector } from '@app/redux/hooks';
import { selectAuditLines, selectLocationsById } from '@app/redux/selectors';
import { useCachedQuery } from '@app/sync/useCachedQuery';

import { sortLines } from '../lineLists';

// Only a late scan changes a closed audit's lines, so the report's screens share one download.
const STALE_TIME_MS = 5 * 60_000;

const getBuckets = weakMapMemoize(createBuckets<AuditLine>);

export interface ReportLines {
  /** Undefined until the lines have loaded. */
  buckets: Buckets<AuditLine> | undefined;
  sortedLines: readonly AuditLine[];
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Returns a closed audit's lines: the latest one's from local state, older ones' from the server. */
export function useReportLines(auditId: string): ReportLines {
  const locationsById = useAppSelector(selectLocationsById);
  const syncedLines = useAppSelector(state => selectAuditLines(state, auditId));
  const { data, error, refetch } = useCachedQuery({
    kind: 'auditLines',
    id: auditId,
    isEnabled: !syncedLines,
    staleTimeMs: STALE_TIME_MS,
    fetchData: client =>
      fetchAllPages(query => listAuditLines({ client, path: { audit_id: auditId }, query })),
  });

  const buckets = syncedLines ?? (data && getBuckets(data));
  const sortedLines = useMemo(
    () => (buckets ? sortLines(buckets, locationsById) : []),
    [buckets, locationsById],
  );
  return { buckets, sortedLines, error, refetch };
}

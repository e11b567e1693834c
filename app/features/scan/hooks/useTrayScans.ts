import { useCallback, useState } from 'react';

import { findRecordByTag } from '@app/domain/items/tagIndex';
import { ReaderRepeatFilter } from '@app/domain/scanning/ReaderRepeatFilter';
import type { Scan } from '@app/domain/scanning/scans';
import { getTrayEntryKey, type TrayEntry } from '@app/domain/scanning/trayMoves';
import { useAppStore } from '@app/redux/hooks';
import { selectItems } from '@app/redux/selectors';

import type { GiveFeedback } from './useScanFeedback';

interface TrayScans {
  /** Newest first, each item once. */
  entries: TrayEntry[];
  addScan: (scan: Scan) => void;
  removeEntry: (entry: TrayEntry) => void;
}

export function useTrayScans(giveFeedback: GiveFeedback): TrayScans {
  const store = useAppStore();
  const [entries, setEntries] = useState<TrayEntry[]>([]);
  // Several scans can arrive between two renders, so `entries` cannot tell what is a duplicate.
  const [entryKeys] = useState(() => new Set<string>());
  const [repeatFilter] = useState(() => new ReaderRepeatFilter());

  function addScan(scan: Scan): void {
    const isRepeat = repeatFilter.detectRepeat(scan);
    const item = findRecordByTag(selectItems(store.getState()), scan.tag);
    const entry = { tag: scan.tag, itemId: item?.id ?? null };
    if (!entryKeys.has(getTrayEntryKey(entry))) {
      entryKeys.add(getTrayEntryKey(entry));
      setEntries(current => [entry, ...current]);
      giveFeedback(item ? 'success' : 'warning', item?.name ?? 'Tag not registered');
    } else if (!isRepeat) {
      giveFeedback('warning', 'Already scanned');
    }
  }

  const removeEntry = useCallback(
    (entry: TrayEntry) => {
      entryKeys.delete(getTrayEntryKey(entry));
      setEntries(current => current.filter(other => other !== entry));
    },
    [entryKeys],
  );

  return { entries, addScan, removeEntry };
}

import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import type { AuditLine } from '@app/api/generated';
import { useDevice } from '@app/device/DeviceContext';
import type { AuditEntryDraft, MutationDraft } from '@app/domain/replica/mutations';
import { useWorkspace } from '@app/sync/hooks';

import type { ManualEntry } from '../manualEntries';

export type RecordEntry = (line: AuditLine, manualEntry: ManualEntry) => Promise<void>;

export interface LastEntry {
  line: AuditLine;
  outcome: string;
  inverse: AuditEntryDraft | null;
}

interface ManualCounting {
  /** Null once it is undone, or the screen loses focus. */
  lastEntry: LastEntry | null;
  recordEntry: RecordEntry;
  undoLastEntry: () => Promise<void>;
}

function createDraft(line: AuditLine, entry: AuditEntryDraft): MutationDraft {
  return { type: 'recordAuditEntry', auditId: line.auditId, lineId: line.id, entry };
}

export function useManualCounting(): ManualCounting {
  const workspace = useWorkspace();
  const { haptics } = useDevice();
  const [lastEntry, setLastEntry] = useState<LastEntry | null>(null);

  useFocusEffect(useCallback(() => () => setLastEntry(null), []));

  const recordEntry = useCallback<RecordEntry>(
    async (line, { entry, ...description }) => {
      const [mutation] = await workspace.queueMutations([createDraft(line, entry)]);
      haptics.triggerFeedback('selection');
      setLastEntry({ line, inverse: { kind: 'undo', entryId: mutation!.id }, ...description });
    },
    [workspace, haptics],
  );

  async function undoLastEntry(): Promise<void> {
    if (lastEntry?.inverse) {
      await workspace.queueMutations([createDraft(lastEntry.line, lastEntry.inverse)]);
      setLastEntry(null);
    }
  }

  return { lastEntry, recordEntry, undoLastEntry };
}

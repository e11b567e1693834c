import { useState } from 'react';
import { useMutation, useQuery } from '@tanstack/react-query';

import { isTemporaryError } from '@app/api/errors';
import { applyCorrections, type Correction, listCorrections } from '@app/api/generated';
import { fetchAllPages } from '@app/api/pagination';
import { useWorkspace } from '@app/sync/hooks';

import {
  type CorrectionChoice,
  createSelection,
  findSelection,
  getCorrectionKey,
  type Selections,
} from '../corrections';

/** Selects `corrections` with `choice`, or deselects them if it is null. */
export type ChooseCorrections = (
  corrections: Correction[],
  choice: CorrectionChoice | null,
) => void;

/** Holds the server's preview, the owner's selections, and the request that applies them. */
export function useCorrections(auditId: string) {
  const workspace = useWorkspace();
  const [selections, setSelections] = useState<Selections>({});
  const path = { audit_id: auditId };

  const preview = useQuery({
    queryKey: ['corrections', auditId],
    queryFn: async () => {
      // The preview must reflect this phone's queued changes.
      await workspace.syncNow();
      return fetchAllPages(query => listCorrections({ client: workspace.client, path, query }));
    },
    gcTime: 0,
  });
  const corrections = preview.data ?? [];
  const validSelections = corrections.flatMap(
    correction => findSelection(correction, selections) ?? [],
  );
  const countByMode = (mode: Correction['mode']) =>
    corrections.filter(correction => correction.mode === mode).length;

  const application = useMutation({
    mutationFn: () =>
      workspace.runOnline(client =>
        applyCorrections({ client, path, body: { selections: validSelections } }),
      ),
    // A refusal means that the stock has changed since the preview.
    onError: error => (isTemporaryError(error) ? undefined : preview.refetch()),
    networkMode: 'always',
    gcTime: 0,
  });

  const chooseCorrections: ChooseCorrections = (chosenCorrections, choice) => {
    const changes = chosenCorrections.map(correction => [
      getCorrectionKey(correction),
      choice ? createSelection(correction, choice) : undefined,
    ]);
    setSelections(previous => ({ ...previous, ...Object.fromEntries(changes) }));
  };

  return {
    preview,
    selections,
    chooseCorrections,
    changeCount: countByMode('automatic') + validSelections.length,
    unselectedCount:
      countByMode('optional') + countByMode('needs_quantity') - validSelections.length,
    application,
  };
}

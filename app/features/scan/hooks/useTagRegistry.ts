import { useCallback, useMemo } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import {
  buildTagIndex,
  findRecordByTag,
  isTagPrefix,
  type TaggedRecord,
} from '@app/domain/items/tagIndex';
import type { Buckets } from '@app/domain/replica/buckets';
import type { TagRegistry } from '@app/domain/scanning/ReaderInputParser';
import { useAppStore } from '@app/redux/hooks';
import { selectAuditLines, selectItems, selectOpenAudit } from '@app/redux/selectors';
import type { RootState } from '@app/redux/store';

function listTagSources(state: RootState): Buckets<TaggedRecord>[] {
  const openAudit = selectOpenAudit(state);
  const lines = openAudit && selectAuditLines(state, openAudit.id);
  return lines ? [selectItems(state), lines] : [selectItems(state)];
}

/** The tags of the items and of the open audit's lines, indexed when the screen gains focus. */
export function useTagRegistry(): TagRegistry {
  const store = useAppStore();

  useFocusEffect(
    useCallback(() => listTagSources(store.getState()).forEach(buildTagIndex), [store]),
  );

  return useMemo(
    () => ({
      isRegisteredTag: tag =>
        listTagSources(store.getState()).some(records => findRecordByTag(records, tag)),
      isTagPrefix: text =>
        listTagSources(store.getState()).some(records => isTagPrefix(records, text)),
    }),
    [store],
  );
}

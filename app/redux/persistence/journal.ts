/**
 * Keeps a write proportional to its changes. 250 changed audit lines lie in about 160 buckets, which
 * hold 30,000 lines in a large store. Such a write stores the 250 as one journal entry and rewrites
 * only the buckets that have been stale the longest. Reading replays the entries over the buckets.
 */
import { shallowEqual } from 'react-redux';

import { type Bucket, listBucketRecords, listDifferingRecords } from '@app/domain/replica/buckets';

import { isBucketPart, isCachePart, JOURNAL_PART_PREFIX, type Parts } from './replicaParts';

// A write rewrites buckets until they hold this many records, plus this many per changed record.
// That limits the journal to about a third of the records of the stale buckets.
const MIN_REWRITTEN_RECORD_COUNT = 250;
const REWRITTEN_RECORDS_PER_CHANGE = 3;

interface StoredRecord {
  id: string;
}

interface BucketChange {
  name: string;
  records: StoredRecord[];
  deletedIds: string[];
}

export interface Journal {
  /** The indexes of the stored entries, in ascending order. Each entry is a `BucketChange[]`. */
  entryIndexes: readonly number[];
  /** By the name of each stale bucket, the first entry that its part lacks, in ascending order. */
  staleBuckets: ReadonlyMap<string, number>;
}

export const EMPTY_JOURNAL: Journal = { entryIndexes: [], staleBuckets: new Map() };

export interface WritePlan {
  changedParts: [string, unknown][];
  removedNames: string[];
  /** The journal once the write has succeeded. */
  journal: Journal;
}

const getEntryName = (entryIndex: number): string => `${JOURNAL_PART_PREFIX}${entryIndex}`;
const getBucket = (parts: Parts, name: string) => parts.get(name) as Bucket<StoredRecord>;

function pickParts(parts: Parts, names: string[]): WritePlan['changedParts'] {
  return names.map(name => [name, parts.get(name)]);
}

function markStale(staleBuckets: Map<string, number>, name: string, entryIndex: number): void {
  staleBuckets.set(name, staleBuckets.get(name) ?? entryIndex);
}

/** Mutates `parts`, which were just read: applies the entries to the buckets, and removes them. */
export function replayJournal(parts: Parts): Journal {
  const entryIndexes = [...parts.keys()]
    .filter(name => name.startsWith(JOURNAL_PART_PREFIX))
    .map(name => Number(name.slice(JOURNAL_PART_PREFIX.length)))
    .sort((first, second) => first - second);
  const staleBuckets = new Map<string, number>();

  for (const entryIndex of entryIndexes) {
    const changes = parts.get(getEntryName(entryIndex)) as BucketChange[];
    parts.delete(getEntryName(entryIndex));
    for (const { name, records, deletedIds } of changes.filter(change => parts.has(change.name))) {
      const bucket: Record<string, StoredRecord> = getBucket(parts, name);
      records.forEach(record => (bucket[record.id] = record));
      deletedIds.forEach(id => delete bucket[id]);
      markStale(staleBuckets, name, entryIndex);
    }
  }
  return { entryIndexes, staleBuckets };
}

function diffBucket(storedParts: Parts, parts: Parts, name: string): BucketChange {
  const storedBucket = getBucket(storedParts, name);
  const bucket = getBucket(parts, name);
  const replacedIds = listDifferingRecords(storedBucket, bucket).map(record => record.id);
  return {
    name,
    records: listDifferingRecords(bucket, storedBucket),
    deletedIds: replacedIds.filter(id => !bucket[id]),
  };
}

/** Returns the first of `staleNames` that one write rewrites beside `changes`. */
function selectRewrittenNames(staleNames: string[], parts: Parts, changes: BucketChange[]) {
  const changeCount = changes.reduce((count, change) => count + change.records.length, 0);
  let remainingCount = MIN_REWRITTEN_RECORD_COUNT + REWRITTEN_RECORDS_PER_CHANGE * changeCount;
  const names = [];
  for (const name of staleNames) {
    if (remainingCount <= 0) {
      break;
    }
    names.push(name);
    remainingCount -= listBucketRecords(getBucket(parts, name)).length;
  }
  return names;
}

/** The entry also has the changes of the rewritten buckets, or older entries would revert them. */
function planEntry(journal: Journal, parts: Parts, changes: BucketChange[]): WritePlan {
  const entryIndex = (journal.entryIndexes.at(-1) ?? -1) + 1;
  const staleBuckets = new Map(journal.staleBuckets);
  changes.forEach(({ name }) => markStale(staleBuckets, name, entryIndex));
  const rewrittenNames = selectRewrittenNames([...staleBuckets.keys()], parts, changes);
  rewrittenNames.forEach(name => staleBuckets.delete(name));

  const [firstNeededIndex] = staleBuckets.values();
  if (firstNeededIndex === undefined) {
    return planCompaction(journal, parts, rewrittenNames);
  }
  const isNeeded = (index: number) => index >= firstNeededIndex;
  return {
    changedParts: [...pickParts(parts, rewrittenNames), [getEntryName(entryIndex), changes]],
    removedNames: journal.entryIndexes.filter(index => !isNeeded(index)).map(getEntryName),
    journal: { entryIndexes: [...journal.entryIndexes.filter(isNeeded), entryIndex], staleBuckets },
  };
}

/** Rewrites every changed or stale bucket, and removes every entry. */
function planCompaction(journal: Journal, parts: Parts, changedNames: string[]): WritePlan {
  const names = [...new Set([...journal.staleBuckets.keys(), ...changedNames])];
  const currentNames = names.filter(name => parts.has(name));
  return {
    changedParts: pickParts(parts, currentNames),
    removedNames: journal.entryIndexes.map(getEntryName),
    journal: EMPTY_JOURNAL,
  };
}

/** `shallowEqual` alone would make a string of each index of a long queue, on every scan. */
function hasSameMembers(first: unknown, second: unknown): boolean {
  return Array.isArray(first) && Array.isArray(second)
    ? first.length === second.length && first.every((member, index) => member === second[index])
    : shallowEqual(first, second);
}

/** Plans the write of `parts`. `storedParts` is what a read would give, with `journal` replayed. */
export function planWrite(storedParts: Parts, journal: Journal, parts: Parts): WritePlan {
  const replacedNames: string[] = [];
  parts.forEach((value, name) => {
    if (value !== storedParts.get(name)) {
      replacedNames.push(name);
    }
  });
  const removedNames = [...storedParts.keys()].filter(name => !parts.has(name));
  const bucketNames = replacedNames.filter(isBucketPart);
  const otherNames = replacedNames.filter(
    name => !isBucketPart(name) && !hasSameMembers(storedParts.get(name), parts.get(name)),
  );

  let bucketPlan: WritePlan = { changedParts: [], removedNames: [], journal };
  // An entry must not outlive its buckets: it would be replayed over new ones of the same name.
  if (removedNames.some(isCachePart) || bucketNames.some(name => !storedParts.get(name))) {
    bucketPlan = planCompaction(journal, parts, bucketNames);
  } else if (bucketNames.length > 0) {
    const changes = bucketNames.map(name => diffBucket(storedParts, parts, name));
    bucketPlan = planEntry(journal, parts, changes);
  }
  return {
    changedParts: [...pickParts(parts, otherNames), ...bucketPlan.changedParts],
    removedNames: [...removedNames, ...bucketPlan.removedNames],
    journal: bucketPlan.journal,
  };
}

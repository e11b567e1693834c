/** The stored layout of the replica: small parts, so that a change rewrites few of them. */
import { weakMapMemoize } from '@reduxjs/toolkit';

import { splitIntoChunks } from '@app/domain/chunks';
import {
  type Bucket,
  type Buckets,
  EMPTY_BUCKET,
  EMPTY_BUCKETS,
} from '@app/domain/replica/buckets';
import type { StoreData } from '@app/domain/replica/storeData';

import { EMPTY_CACHE, type PersistedReplica } from '../replicaSlice';
import type { StoredParts } from './PartStorage';

export type Parts = Map<string, unknown>;

type Header = Omit<PersistedReplica, 'serverState' | 'mutationQueue' | 'rejectedMutations'>;
type StoreHeader = Omit<StoreData, 'items' | 'auditLines'>;

const LIST_CHUNK_SIZE = 100;

const BUCKET_PART_PREFIXES = ['items/', 'lines/'];
export const JOURNAL_PART_PREFIX = 'journal/';

/** The name prefixes of the parts that can be downloaded again. */
export const CACHE_PART_PREFIXES = [
  'storeHeader',
  'syncedAuditIds',
  ...BUCKET_PART_PREFIXES,
  JOURNAL_PART_PREFIX,
];

export const isBucketPart = (name: string): boolean =>
  BUCKET_PART_PREFIXES.some(prefix => name.startsWith(prefix));

export const isCachePart = (name: string): boolean =>
  CACHE_PART_PREFIXES.some(prefix => name.startsWith(prefix));

function addList(parts: Parts, name: string, values: readonly unknown[]): void {
  splitIntoChunks(values, LIST_CHUNK_SIZE).forEach((chunk, index) =>
    parts.set(`${name}/${index}`, chunk),
  );
}

function readList<T>(parts: Parts, name: string): T[] {
  const values: T[] = [];
  for (let index = 0; parts.has(`${name}/${index}`); index += 1) {
    values.push(...(parts.get(`${name}/${index}`) as T[]));
  }
  return values;
}

// Cached, because each scan splits the replica into several hundred parts.
const listBucketNames = weakMapMemoize((name: string) =>
  EMPTY_BUCKETS.map((_, index) => `${name}/${index}`),
);

function addBuckets(parts: Parts, name: string, buckets: Buckets<unknown>): void {
  const bucketNames = listBucketNames(name);
  buckets.forEach((bucket, index) => {
    if (bucket !== EMPTY_BUCKET) {
      parts.set(bucketNames[index]!, bucket);
    }
  });
}

function readBuckets<T>(parts: Parts, name: string): Buckets<T> {
  return listBucketNames(name).map(
    bucketName => (parts.get(bucketName) ?? EMPTY_BUCKET) as Bucket<T>,
  );
}

export function splitReplica(replica: PersistedReplica): Parts {
  const { serverState, mutationQueue, rejectedMutations, ...header } = replica;
  const parts: Parts = new Map([['header', header]]);
  addList(parts, 'mutationQueue', mutationQueue);
  addList(parts, 'rejectedMutations', rejectedMutations);

  if (serverState) {
    const { items, auditLines, ...storeHeader } = serverState;
    parts.set('storeHeader', storeHeader);
    parts.set('syncedAuditIds', Object.keys(auditLines));
    addBuckets(parts, 'items', items);
    Object.entries(auditLines).forEach(([id, lines]) => addBuckets(parts, `lines/${id}`, lines));
  }
  return parts;
}

function joinStoreData(parts: Parts): StoreData {
  const auditIds = parts.get('syncedAuditIds') as string[];
  return {
    ...(parts.get('storeHeader') as StoreHeader),
    items: readBuckets(parts, 'items'),
    auditLines: Object.fromEntries(auditIds.map(id => [id, readBuckets(parts, `lines/${id}`)])),
  };
}

/** Omits a cache that has a damaged part, so that it is downloaded again. Throws for other damage. */
export function joinReplica({ parts, damagedNames }: StoredParts): PersistedReplica {
  const lostName = damagedNames.find(name => !isCachePart(name));
  if (lostName) {
    throw new Error(`The replica's part ${lostName} is damaged`);
  }
  const hasCache = parts.has('storeHeader') && damagedNames.length === 0;
  return {
    ...(parts.get('header') as Header),
    mutationQueue: readList(parts, 'mutationQueue'),
    rejectedMutations: readList(parts, 'rejectedMutations'),
    ...(hasCache ? { serverState: joinStoreData(parts) } : EMPTY_CACHE),
  };
}

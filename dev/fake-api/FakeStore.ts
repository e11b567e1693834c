import { v4 as uuidv4 } from 'uuid';

import type {
  ChangePage,
  Member,
  PickList,
  Store,
  StoreCreate,
  Tombstone,
} from '@app/api/generated';
import { applyMutations, type Author } from '@app/domain/replica/applyMutations';
import { EMPTY_BUCKETS, listRecords } from '@app/domain/replica/buckets';
import type { Mutation, MutationDraft } from '@app/domain/replica/mutations';
import type { StoreData } from '@app/domain/replica/storeData';

const DEFAULT_PICK_LISTS: Omit<PickList, 'storeId'>[] = [
  { kind: 'colour', values: ['Yellow', 'White', 'Rose', 'Two-tone'] },
  { kind: 'karat', values: ['9', '10', '14', '18', '21', '22', '24'] },
  { kind: 'metal', values: ['Gold', 'Silver', 'Platinum', 'Palladium', 'Steel', 'Other'] },
];

export function generateInviteCode(): string {
  return uuidv4().replace(/[-01]/g, '').slice(0, 6).toUpperCase();
}

function listChanged<T>(before: T[], after: T[]): T[] {
  const unchanged = new Set(before);
  return after.filter(record => !unchanged.has(record));
}

function listFeedRecords(data: StoreData | undefined) {
  return {
    location: Object.values(data?.locations ?? {}),
    item: listRecords(data?.items ?? []),
    audit: Object.values(data?.audits ?? {}),
    line: Object.values(data?.auditLines ?? {}).flatMap(listRecords),
  };
}

/** One store of the fake API. It keeps every revision, and its feed is the difference of two. */
export class FakeStore {
  readonly receivedEntryIds = new Set<string>();
  private readonly revisions: StoreData[];

  constructor(
    owner: Author,
    { id = uuidv4(), name, currencyNote = '' }: StoreCreate,
    private readonly onChange: () => void,
  ) {
    const createdAt = new Date().toISOString();
    this.revisions = [
      {
        store: {
          id,
          name,
          currencyNote,
          ownerId: owner.id,
          inviteCode: generateInviteCode(),
          createdAt,
        },
        members: [],
        pickLists: DEFAULT_PICK_LISTS.map(pickList => ({ ...pickList, storeId: id })),
        locations: {},
        items: EMPTY_BUCKETS,
        audits: {},
        auditLines: {},
      },
    ];
    this.addMember(owner, 'owner');
  }

  /** Unlike a phone's copy, it has the lines of every audit. */
  get data(): StoreData {
    return this.revisions.at(-1)!;
  }

  get id(): string {
    return this.data.store.id;
  }

  changeData(changes: Partial<StoreData>): void {
    this.revisions.push({ ...this.data, ...changes });
    this.onChange();
  }

  applyMutation(
    author: Author,
    draft: MutationDraft & Partial<Pick<Mutation, 'id' | 'occurredAt'>>,
  ): void {
    const { id = uuidv4(), occurredAt = new Date().toISOString() } = draft;
    this.changeData(applyMutations(this.data, [{ ...draft, id, occurredAt }], author));
  }

  addMember({ id: userId, email }: Author, role: Member['role']): void {
    const member = { storeId: this.id, userId, email, role, joinedAt: new Date().toISOString() };
    this.changeData({ members: [...this.data.members, member] });
  }

  findRole(user: Author): Member['role'] | undefined {
    return this.data.members.find(member => member.userId === user.id)?.role;
  }

  getStore(user: Author): Store {
    const { store } = this.data;
    return this.findRole(user) === 'owner' ? store : { ...store, inviteCode: null };
  }

  getChangePage(user: Author, cursor: string | null): ChangePage {
    const before = listFeedRecords(cursor ? this.revisions[Number(cursor)] : undefined);
    const after = listFeedRecords(this.data);
    const listTombstones = (recordType: Tombstone['recordType']) =>
      before[recordType]
        .filter(({ id }) => after[recordType].every(record => record.id !== id))
        .map(({ id }) => ({ recordType, recordId: id }));
    const syncedAuditIds = [
      ...after.audit.filter(audit => audit.status === 'open'),
      ...after.audit.filter(audit => audit.status !== 'open').slice(-1),
    ].map(audit => audit.id);

    return {
      nextCursor: String(this.revisions.length - 1),
      hasMore: false,
      serverTime: new Date().toISOString(),
      store: this.getStore(user),
      members: this.data.members,
      pickLists: this.data.pickLists,
      syncedAuditIds,
      tombstones: (['location', 'item', 'audit'] as const).flatMap(listTombstones),
      locations: listChanged(before.location, after.location),
      items: listChanged(before.item, after.item),
      audits: listChanged(before.audit, after.audit),
      auditLines: listChanged(before.line, after.line).filter(line =>
        syncedAuditIds.includes(line.auditId),
      ),
    };
  }
}

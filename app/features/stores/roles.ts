import type { Member } from '@app/api/generated';

export const ROLE_LABELS: Record<Member['role'], string> = { owner: 'Owner', staff: 'Staff' };

export const ROLE_DESCRIPTIONS: Record<Member['role'], string> = {
  owner: 'Also deletes items, starts and closes audits, and manages the store',
  staff: 'Finds, adds and edits items, and counts in audits',
};

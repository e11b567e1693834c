import { listRelatedRejections, replaceRefusedMutation } from './rejections';

const REJECTIONS = [
  { id: 'create', type: 'createItem', item: { id: 'ring' }, occurredAt: '2027-01-09T09:00:00Z' },
  { id: 'other', type: 'updateItem', itemId: 'chain' },
  { id: 'adjust', type: 'adjustQuantity', itemId: 'ring' },
  { id: 'scan', type: 'recordAuditEntry', auditId: 'audit', lineId: 'ring' },
  { id: 'tray', type: 'moveItems', itemIds: ['ring', 'chain'] },
  { id: 'move', type: 'moveItems', itemIds: ['ring'] },
].map(mutation => ({ mutation, message: 'Refused' }));

it.each([
  ['adjust', ['create', 'adjust', 'move']],
  ['other', ['other']],
  ['scan', ['scan']],
  ['tray', ['tray']],
])('groups the refused change %j with %j', (id, expected) => {
  const rejection = REJECTIONS.find(({ mutation }) => mutation.id === id);

  const related = listRelatedRejections(REJECTIONS, rejection);

  expect(related.map(({ mutation }) => mutation.id)).toEqual(expected);
});

it('gives a correction the index and the time of the refused change', () => {
  const related = listRelatedRejections(REJECTIONS, REJECTIONS[0]);
  const correction = { type: 'createItem', item: { id: 'ring', barcodeId: 'B2' } };

  const drafts = replaceRefusedMutation(related, REJECTIONS[0].mutation, [correction]);

  expect(drafts).toMatchObject([
    { item: { barcodeId: 'B2' }, occurredAt: '2027-01-09T09:00:00Z' },
    { id: 'adjust' },
    { id: 'move' },
  ]);
});

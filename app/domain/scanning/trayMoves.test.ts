import { buildItem } from '@dev/testing/factories';

import { createBuckets } from '../replica/buckets';
import { createMoveMutations, listMovableItemIds } from './trayMoves';

it('lists only the items that exist and are in another location', () => {
  const [movable, unmoved, deleted] = [buildItem(), buildItem({ locationId: 'safe' }), buildItem()];
  const entries = [movable.id, unmoved.id, deleted.id, null].map(itemId => ({ tag: 'T', itemId }));

  const itemIds = listMovableItemIds(entries, createBuckets([movable, unmoved]), 'safe');

  expect(itemIds).toEqual([movable.id]);
});

it.each([
  [500, [500]],
  [5000, [5000]],
  [5001, [5000, 1]],
])('moves %d items in mutations of %j', (itemCount, expectedSizes) => {
  const mutations = createMoveMutations(new Array(itemCount).fill('id'), 'safe');

  expect(mutations.map(mutation => mutation.itemIds.length)).toEqual(expectedSizes);
});

import { createBuckets } from '@app/domain/replica/buckets';
import { buildItem } from '@dev/testing/factories';

import { listCategories, suggestCategories } from './categories';

it('lists the most used categories first, then the common ones that the store lacks', () => {
  const names = ['Tiara', 'Tiara', 'Rings', 'Rings', 'Rings', 'ring', ''];

  const categories = listCategories(createBuckets(names.map(category => buildItem({ category }))));

  expect(categories.slice(0, 4)).toEqual(['Rings', 'Tiara', 'Earrings', 'Necklace']);
});

it.each([
  ['rin', ['Ring', 'Earrings']],
  ['Ring', ['Ring', 'Earrings', 'Chain']],
  ['Tiara', []],
])('suggests for %j the categories %j', (text, expected) => {
  expect(suggestCategories(['Ring', 'Earrings', 'Chain'], text)).toEqual(expected);
});

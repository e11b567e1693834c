import { createBuckets } from '@app/domain/replica/buckets';
import { buildItem } from '@dev/testing/factories';

import { listFilterValues } from './filterValues';

const SOURCES = {
  items: createBuckets([
    buildItem({ karat: 21, colour: 'Green', category: 'Ring' }),
    buildItem({ karat: 9, colour: 'Yellow', category: 'Bangle' }),
    buildItem({ metalType: 'Titanium', karat: null }),
  ]),
  locations: {},
  pickLists: [
    { kind: 'metal', values: ['Gold', 'Silver'] },
    { kind: 'karat', values: ['18', '22'] },
    { kind: 'colour', values: ['Yellow'] },
  ],
};

it.each([
  ['metalType', ['Gold', 'Titanium', 'Silver']],
  ['karat', [9, 21, null, 18, 22]],
  ['colour', ['Yellow', 'Green', '']],
  ['category', ['Bangle', 'Ring', '']],
])(
  'offers each %s on an item, in a pick list or not, before unused ones',
  (field, expectedValues) => {
    expect(listFilterValues(field, SOURCES)).toEqual(expectedValues);
  },
);

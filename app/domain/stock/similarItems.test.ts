import { buildItem } from '@dev/testing/factories';

import { createBuckets } from '../replica/buckets';
import { findSimilarItems } from './similarItems';

const RING = { category: 'Ring', stoneDetails: 'Oval sapphire', grossWeightG: 4, price: 1000 };
const PLATINUM = { metalType: 'Platinum', karat: null };

function findSimilarRings(fieldsList) {
  const item = buildItem(RING);
  const others = fieldsList.map(fields => buildItem({ ...RING, ...fields }));
  return findSimilarItems(createBuckets([item, ...others]), item);
}

it.each([
  [{ category: 'rings' }, 1],
  [{ category: '', name: 'Dome ring' }, 1],
  [{ stoneDetails: '' }, 1],
  [{ ...PLATINUM, stoneDetails: '3 sapphires' }, 1],
  [{ ...PLATINUM, stoneDetails: 'Oval ruby' }, 0],
  [{ category: 'Earrings' }, 0],
  [{ status: 'sold' }, 0],
  [{ status: 'missing' }, 0],
  [{ quantity: 0 }, 0],
])('for a gold sapphire ring, %j gives %i', (fields, expectedCount) => {
  expect(findSimilarRings([fields])).toHaveLength(expectedCount);
});

it('offers the four closest in price', () => {
  const prices = [5000, 1100, 200, 990, 700, 1300];

  const similarItems = findSimilarRings(prices.map(price => ({ price })));

  expect(similarItems.map(item => item.price)).toEqual([990, 1100, 1300, 700]);
});

it('prefers the same stone to the same price', () => {
  const similarItems = findSimilarRings([{ stoneDetails: 'Ruby' }, { price: 1500 }]);

  expect(similarItems.map(item => item.price)).toEqual([1500, 1000]);
});

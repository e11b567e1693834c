import fc from 'fast-check';

import { buildItem } from '@dev/testing/factories';

import { BucketWriter, createBuckets } from '../replica/buckets';
import { searchItems } from './searchItems';

const SILVER = { metalType: 'Silver', karat: null };
const PLATED = { metalType: 'Gold-plated', karat: null };

/** An item whose codes have no digits, so that a number matches only its description. */
function isFound(text, fields) {
  const item = buildItem({ productCode: 'X', productNo: 'Y', barcodeId: 'Z', ...fields });
  return searchItems(createBuckets([item]), text).length === 1;
}

function searchNames(text, fieldsList) {
  const items = createBuckets(fieldsList.map(buildItem));
  return searchItems(items, text).map(item => item.name);
}

it.each([
  ['22k bangles 18-22g', { category: 'Bangle', karat: 22, grossWeightG: 22 }],
  ['rose gold ring size 6', { colour: 'Rose', size: '6' }],
  ['sapphire under 1500', { stoneDetails: 'Sapphire, 0.40 ct', price: 1500 }],
  ['916 chain about 10g', { name: 'Box chain', karat: 22, grossWeightG: 10.9 }],
  ['Do you have a ring with a ruby?', { stoneDetails: '3 rubies' }],
  ['ring signet', {}],
  ['sapph', { stoneDetails: 'Sapphire' }],
  ['stone', { stoneDetails: 'Moonstone' }],
  ['rubies', { stoneDetails: 'Ruby' }],
  ['brooches', { category: 'Brooch' }],
  ['creole', { name: 'Créole earrings' }],
  ['CRÉOLE', { name: 'Creole earrings' }],
  ['ear rings', { name: 'Hoop earrings' }],
  ['earings', { name: 'Hoop earrings' }],
  ['戒指', { name: '钻石戒指' }],
  ['خاتم', { name: 'الخاتم' }],
  ['an', { name: 'Anklet' }],
  ['ruby or sapphire ring', { stoneDetails: 'Sapphire' }],
  ['sapphire under', { stoneDetails: 'Sapphire' }],
  ['18 karat', {}],
  ['18ct gold', {}],
  ['14 to 22 karat', {}],
  ['750', {}],
  ['999 silver', { ...SILVER, name: '999 coin' }],
  ['925', SILVER],
  ['silver', { metalType: 'Gold-plated silver', karat: null }],
  ['gold plated', PLATED],
  ['18k gold plated', { ...PLATED, name: '18K chain' }],
  ['pink gold', { colour: 'Rose' }],
  ['two-tone gold', { colour: 'Two-tone' }],
  ['white gold', { metalType: 'White gold' }],
  ['0.50 ct', { stoneDetails: 'Diamond 0.5ct' }],
  ['over 1 carat', { stoneDetails: 'Diamond, 1.20 ct' }],
  ['10 ct amethyst', { ...SILVER, stoneDetails: 'Amethyst, 10 ct' }],
  ['size 6', { size: 'US 6' }],
  ['size 6 1/2', { size: '6.5' }],
  ['size 2.6', { size: '2/6' }],
  ['size m', { size: 'M' }],
  ['45cm', { size: '45 cm' }],
  ['10g', { grossWeightG: 10.499 }],
  ['13,75 g', { grossWeightG: 13.75 }],
  ['about 3g', { grossWeightG: 2.4 }],
  ['between 5 and 8 grams', { netWeightG: 6 }],
  ['10g coin', { name: 'Coin, 10 g' }],
  ['under €1,500', { price: 1200 }],
  ['under 2k', { price: 1999 }],
  ['over 1,00,000', { price: 100_001 }],
  ['ring 500-1000', { price: 750 }],
  ['Under 18 bracelet', { name: 'Under 18 bracelet', price: 90 }],
  ['rg1042', { productCode: 'RG-1042' }],
  ['RG-1042', { productCode: 'RG1042' }],
  ['rg 1042', { productCode: 'RG-1042' }],
  ['ring 1042', { productNo: '1042' }],
  ['22K-001', { productCode: '22K-001' }],
  ['44b2', { rfidTagId: 'E28011700000020F5A1C44B2' }],
  [']C1B100', { barcodeId: 'B100' }],
  ['0050000463916', { barcodeId: '050000463916' }],
  ['HM1234', { certificateNo: 'HM1234' }],
])('"%s" finds %j', (text, fields) => {
  expect(isFound(text, fields)).toBe(true);
});

it.each([
  ['ring', { name: 'Hoop earrings' }],
  ['rings', { name: 'Hoop ear-rings' }],
  ['ring', { name: 'Herringbone chain' }],
  ["men's ring", { name: "Women's ring" }],
  ['gold', PLATED],
  ['gold', { ...SILVER, name: 'Gold plated ring' }],
  ['gold', { metalType: 'Steel', karat: null, colour: 'Gold' }],
  ['18k', { ...PLATED, name: '18K chain' }],
  ['silver', { metalType: 'Silver plated', karat: null }],
  ['rose gold', { colour: 'Yellow', stoneDetails: 'Rose quartz' }],
  ['rose gold', { ...SILVER, colour: 'Rose gold' }],
  ['22k', { karat: 18, grossWeightG: 22 }],
  ['916', { karat: 18 }],
  ['18k-22k', { karat: 14, price: 20_000 }],
  ['size 6', { size: '6.5' }],
  ['size 6', { size: '16' }],
  ['size 6', { size: '6 1/2' }],
  ['size 6', { size: '2/6' }],
  ['size m', { size: 'M½' }],
  ['ring 6', { size: '6.5', productNo: '16' }],
  ['0.18 ct', { karat: 18 }],
  ['0.50 ct', { stoneDetails: 'Diamond, 1.50 ct' }],
  ['1 ct', { stoneDetails: 'Diamond, 0.60 ct' }],
  ['over 1 ct', { name: '18ct white gold ring' }],
  ['18-22g', { grossWeightG: 22.001 }],
  ['about 10g', { grossWeightG: 12.001 }],
  ['3.420g', { grossWeightG: 3.421 }],
  ['under 10 g', { grossWeightG: 12, price: 5 }],
  ['under 10g', { grossWeightG: null }],
  ['under 1500', { price: null }],
  ['under 1500', { price: 1500.01 }],
  ['10-2000', { price: 500 }],
  ['(*', {}],
  ['-', {}],
])('"%s" does not find %j', (text, fields) => {
  expect(isFound(text, fields)).toBe(false);
});

it('lists product no. 916 before 22K gold, and that before a tag that contains 916', () => {
  const names = searchNames('916', [
    { name: 'Inside a tag', barcodeId: '291600' },
    { name: 'End of a tag', barcodeId: '200916' },
    { name: 'Fineness', karat: 22 },
    { name: 'Product number', productNo: '916', status: 'sold' },
  ]);

  expect(names).toEqual(['Product number', 'Fineness', 'End of a tag', 'Inside a tag']);
});

it('lists the code as typed before the same code with other punctuation', () => {
  const names = searchNames('12-3', [
    { name: 'Other', productCode: '1-23' },
    { name: 'Exact', productCode: '12-3' },
  ]);

  expect(names).toEqual(['Exact', 'Other']);
});

it('lists the start of a word before the inside of one', () => {
  const names = searchNames('stone', [{ name: 'Moonstone ring' }, { name: 'Stone ring' }]);

  expect(names).toEqual(['Stone ring', 'Moonstone ring']);
});

it('lists what is in stock before what is sold', () => {
  const names = searchNames('ring', [{ name: 'Dome ring', status: 'sold' }, { name: 'Halo ring' }]);

  expect(names).toEqual(['Halo ring', 'Dome ring']);
});

it('keeps equal matches in the chosen order', () => {
  const items = createBuckets([2, 9, 5].map(quantity => buildItem({ quantity })));

  const results = searchItems(items, 'ring', 'quantity');

  expect(results.map(item => item.quantity)).toEqual([9, 5, 2]);
});

it('finds an item by its new name after an edit', () => {
  const item = buildItem();
  const items = createBuckets([item, buildItem()]);
  searchItems(items, 'locket');
  const writer = new BucketWriter(items);

  writer.setRecord({ ...item, name: 'Locket' });

  expect(searchItems(writer.getBuckets(), 'locket')).toMatchObject([{ id: item.id }]);
});

it('finds the right items after a new one shifts the list', () => {
  const items = createBuckets([buildItem({ name: 'Locket' }), buildItem()]);
  searchItems(items, 'locket');
  const writer = new BucketWriter(items);

  writer.setRecord(buildItem({ createdAt: '2028-01-01T00:00:00Z' }));

  expect(searchItems(writer.getBuckets(), 'locket')).toMatchObject([{ name: 'Locket' }]);
});

it('finds an item by any name that has a letter', () => {
  const words = ['under', '18k', 'gold', 'or', 'size', '6', '10g', '-', '(', 'é', '€', '\\', '0,5'];
  const names = fc.array(fc.constantFrom(...words)).map(parts => [...parts, 'charm'].join(' '));

  fc.assert(
    fc.property(names, name => isFound(name, { ...SILVER, name })),
    { seed: 1, numRuns: 300 },
  );
});

it('lists an item first for its exact code, whatever the code reads as', () => {
  const codes = fc.oneof(fc.constantFrom('18K', 'RING', '750'), fc.stringMatching(/^[!-Z]{1,8}$/));
  const isFirst = productCode =>
    searchNames(productCode, [{}, { ...SILVER, name: 'Exact', productCode }])[0] === 'Exact';

  fc.assert(
    fc.property(
      codes.filter(code => /\w/.test(code)),
      isFirst,
    ),
    { seed: 1, numRuns: 200 },
  );
});

import { buildItem, LOCATION_ID } from '@dev/testing/factories';

import { createBuckets } from '../replica/buckets';
import { createItemFormSchema, createItemFormValues } from './itemForm';
import { createItemFormMutations } from './itemFormMutations';

const EIGHT_DIGITS = expect.stringMatching(/^[1-9]\d{7}$/);

/** Submits a valid form with `texts` typed over it. With `baseItem` it is the edit form. */
function submitForm(texts, { baseItem, stock = [] } = {}) {
  const item = baseItem ?? buildItem();
  const target = { itemId: item.id, baseItem };
  const items = createBuckets(stock);
  const schema = createItemFormSchema(target, { items, locations: { [LOCATION_ID]: {} } });
  const { data, error } = schema.safeParse({ ...createItemFormValues(item), ...texts });
  return {
    values: data,
    errors: Object.fromEntries(error?.issues.map(issue => [issue.path[0], issue.message]) ?? []),
    mutations: data && createItemFormMutations(target, data, items),
  };
}

describe('validation', () => {
  it.each([
    [{ grossWeightG: '13,75' }, { grossWeightG: 13.75 }],
    [{ grossWeightG: '3,420' }, { grossWeightG: 3.42 }],
    [{ grossWeightG: ' ' }, { grossWeightG: null }],
    [{ price: '1.250,50' }, { price: 1250.5 }],
    [{ price: '99999999998.999' }, { price: 99999999998.999 }],
    [
      { rfidTagId: ' r100 ', barcodeId: '' },
      { rfidTagId: 'R100', barcodeId: null },
    ],
    [
      { name: ' Ring ', karat: '22', quantity: '12' },
      { name: 'Ring', karat: 22, quantity: 12 },
    ],
  ])('reads %j as %j', (texts, expected) => {
    expect(submitForm(texts).values).toMatchObject(expected);
  });

  it.each([
    [{ name: 'x'.repeat(121) }, { name: 'Use at most 120 characters' }],
    [{ productCode: 'x'.repeat(31) }, { productCode: 'Use at most 30 characters' }],
    [{ barcodeId: 'x'.repeat(129) }, { barcodeId: 'Use at most 128 characters' }],
    [{ karat: '' }, { karat: 'Gold needs a karat' }],
    [{ grossWeightG: '10000.001' }, { grossWeightG: 'Enter a number from 0 to 10,000' }],
    [{ grossWeightG: '1.2345' }, { grossWeightG: 'Use at most 3 decimals' }],
    [
      { grossWeightG: '5', netWeightG: '5,1' },
      { netWeightG: 'Can’t be more than the gross weight' },
    ],
    [{ price: '1,250' }, { price: 'This can be read in two ways. Type 1250 or 1.25' }],
    [{ price: '12.125' }, { price: 'This can be read in two ways. Type 12125 or 12.1250' }],
    [{ price: 'free' }, { price: 'Enter a number, such as 1250 or 19.90' }],
    [{ quantity: '1.5' }, { quantity: 'Enter a whole number from 0 to 9,999' }],
    [{ quantity: '10000' }, { quantity: 'Enter a whole number from 0 to 9,999' }],
    [{ locationId: 'deleted' }, { locationId: 'Choose a location' }],
  ])('refuses case %#', (texts, expected) => {
    expect(submitForm(texts).errors).toEqual(expected);
  });

  it('reports every error of a form at once', () => {
    const { errors } = submitForm({ ...createItemFormValues({}), price: 'x', quantity: '' });

    expect(Object.keys(errors).sort()).toEqual([
      'barcodeId',
      'locationId',
      'metalType',
      'name',
      'price',
      'productCode',
      'productNo',
      'quantity',
    ]);
  });

  it.each([
    [{ productCode: 'rg-1' }, { productCode: 'Product code already on item RG-1' }],
    [{ barcodeId: 'r100' }, { barcodeId: 'Tag already on item RG-1' }],
    [{ barcodeId: 'R100', reusedTags: ['R100'] }, { barcodeId: 'Tag already on item RG-1' }],
  ])('refuses %j, which an item in stock has', (texts, expected) => {
    const stock = [buildItem({ productCode: 'RG-1', rfidTagId: 'R100' })];

    expect(submitForm(texts, { stock }).errors).toEqual(expected);
  });
});

describe('editing', () => {
  it('sends nothing for an unchanged form', () => {
    const baseItem = buildItem({ price: 12.125, grossWeightG: 3.42, netWeightG: 0 });

    expect(submitForm({}, { baseItem, stock: [baseItem] }).mutations).toEqual([]);
  });

  it('sends only the changed field, whatever another phone has changed', () => {
    const baseItem = buildItem({ name: 'Ring', barcodeId: 'B1' });
    const stock = [{ ...baseItem, name: 'Band', barcodeId: 'B2' }, buildItem({ barcodeId: 'B1' })];

    const { mutations } = submitForm({ name: 'Signet' }, { baseItem, stock });

    expect(mutations).toEqual([
      {
        type: 'updateItem',
        itemId: baseItem.id,
        changes: { name: 'Signet' },
        baseValues: { name: 'Ring' },
      },
    ]);
  });

  it('requires a reason for a changed quantity', () => {
    const { errors } = submitForm({ quantity: '3' }, { baseItem: buildItem() });

    expect(errors).toEqual({ reason: 'Choose or type a reason' });
  });

  it('sends a changed quantity as an adjustment', () => {
    const texts = { quantity: '0', reason: 'Melted', statusAtZero: 'archived' };

    const { mutations } = submitForm(texts, { baseItem: buildItem({ quantity: 5 }) });

    expect(mutations).toMatchObject([
      { type: 'adjustQuantity', delta: -5, reason: 'Melted', status: 'archived' },
    ]);
  });
});

describe('reusing the tag of a sold item', () => {
  const texts = { productCode: 'RG-2', barcodeId: '', rfidTagId: 'R100', reusedTags: ['R100'] };
  const buildSoldItem = barcodeId =>
    buildItem({ productCode: 'RG-1', status: 'sold', rfidTagId: 'R100', barcodeId });

  it('moves the tag in two updates, each with a reason', () => {
    const baseItem = buildItem({ productCode: 'RG-2' });

    const { mutations } = submitForm(texts, { baseItem, stock: [buildSoldItem('B1')] });

    expect(mutations.map(({ changes, reason }) => [changes, reason])).toEqual([
      [{ rfidTagId: null }, 'Tag reused on RG-2'],
      [{ rfidTagId: 'R100', barcodeId: null }, 'Tag reused from RG-1'],
    ]);
  });

  it('generates a barcode for the sold item if the tag was its only one', () => {
    const { mutations } = submitForm(texts, { stock: [buildSoldItem(null)] });

    expect(mutations[0].changes).toEqual({ rfidTagId: null, barcodeId: EIGHT_DIGITS });
  });

  it('releases the tag, then adds a new item with that tag alone', () => {
    const { mutations } = submitForm(texts, { stock: [buildSoldItem('B1')] });

    expect(mutations).toMatchObject([
      { changes: { rfidTagId: null }, reason: 'Tag reused on RG-2' },
      { item: { barcodeId: null, rfidTagId: 'R100' }, reason: 'Tag reused from RG-1' },
    ]);
  });

  it('leaves the sold item alone if the user then enters another tag', () => {
    const { mutations } = submitForm(
      { ...texts, rfidTagId: 'R200' },
      { stock: [buildSoldItem(null)] },
    );

    expect(mutations).toMatchObject([{ type: 'createItem', item: { rfidTagId: 'R200' } }]);
  });
});

/** The item form's text, and its conversion to and from an item. The limits equal the server's. */
import { z } from 'zod';

import type { Item } from '@app/api/generated';

import { fromThousandths, toThousandths } from '../decimals';
import { formatUnambiguousDecimal, isAmbiguousDecimal, parseDecimal } from '../decimalText';
import { formatInteger } from '../format';
import type { NewItem } from '../replica/mutations';
import type { StoreData } from '../replica/storeData';
import { adjustmentFieldsSchema, MISSING_REASON_MESSAGE } from './adjustments';
import { findDuplicates, findRuleViolations } from './itemRules';
import { isReusableTag } from './tagReuse';
import { MAX_TAG_LENGTH, normalizeTag } from './tags';

const MAX_WEIGHT_G = 10_000;
const MAX_PRICE = 99_999_999_999;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatInteger(maxLength)} characters`);
}

function findDecimalError(value: number | null, maxValue: number): string | undefined {
  if (value === null) {
    return undefined;
  }
  if (Number.isNaN(value) || value > maxValue) {
    return `Enter a number from 0 to ${formatInteger(maxValue)}`;
  }
  return fromThousandths(toThousandths(value)) === value ? undefined : 'Use at most 3 decimals';
}

function findPriceError(text: string): string | undefined {
  const price = parseDecimal(text);
  if (price !== null && isAmbiguousDecimal(text)) {
    const readings = `${text.replace(/\D/, '')} or ${formatUnambiguousDecimal(price)}`;
    return `This can be read in two ways. Type ${readings}`;
  }
  return Number.isNaN(price)
    ? 'Enter a number, such as 1250 or 19.90'
    : findDecimalError(price, MAX_PRICE);
}

function createDecimalSchema(findError: (text: string) => string | undefined) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const message = findError(text);
      if (message) {
        // `continue` lets the rules that span fields run too, so one save shows every error.
        context.issues.push({ code: 'custom', input: text, message, continue: true });
      }
      return message ? null : parseDecimal(text);
    });
}

const weightSchema = createDecimalSchema(text =>
  findDecimalError(parseDecimal(text), MAX_WEIGHT_G),
);

const tagSchema = z
  .string()
  .transform(text => normalizeTag(text) || null)
  .refine(tag => (tag ?? '').length <= MAX_TAG_LENGTH, `Use at most ${MAX_TAG_LENGTH} characters`);

// In the order of the fields on screen.
const fieldsSchema = z.object({
  name: createTextSchema(120).min(1, 'Enter a name'),
  productCode: createTextSchema(30).min(1, 'Enter a product code'),
  productNo: createTextSchema(30).min(1, 'Enter a product no.'),
  category: createTextSchema(40),
  barcodeId: tagSchema,
  rfidTagId: tagSchema,
  /** The tags that the user chose to take from sold items. */
  reusedTags: z.array(z.string()),
  metalType: z.string().min(1, 'Choose a metal'),
  karat: z.string().transform(parseDecimal),
  colour: z.string(),
  grossWeightG: weightSchema,
  netWeightG: weightSchema,
  stoneDetails: createTextSchema(500),
  size: createTextSchema(40),
  price: createDecimalSchema(findPriceError),
  certificateNo: createTextSchema(40),
  locationId: z.string(),
  ...adjustmentFieldsSchema.shape,
  notes: createTextSchema(2000),
});

export const ITEM_FORM_FIELDS = fieldsSchema.keyof().options;

export type ItemFormValues = z.input<typeof fieldsSchema>;
export type ItemFormOutput = z.output<typeof fieldsSchema>;

export interface ItemFormTarget {
  itemId: string;
  /** The item as it was when the form opened. Undefined for a new item. */
  baseItem?: Item;
}

export function createItemFormSchema(
  { itemId, baseItem }: ItemFormTarget,
  { items, locations }: Pick<StoreData, 'items' | 'locations'>,
): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    const addError = ({ field, message }: { field: string; message: string }) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const item: NewItem = { ...values, id: itemId, status: 'in_stock' };
    // An unchanged field is not sent, so another phone's change cannot make it invalid.
    const isChanged = (field: keyof NewItem) => item[field] !== baseItem?.[field];
    const isReused = (field: keyof NewItem) => values.reusedTags.some(tag => tag === item[field]);

    findRuleViolations(item).forEach(addError);
    findDuplicates(items, item)
      .filter(({ field }) => isChanged(field))
      .filter(duplicate => !(isReusableTag(duplicate) && isReused(duplicate.field)))
      .forEach(addError);
    if (isChanged('locationId') && !locations[item.locationId]) {
      addError({ field: 'locationId', message: 'Choose a location' });
    }
    if (baseItem && isChanged('quantity') && values.reason === '') {
      addError({ field: 'reason', message: MISSING_REASON_MESSAGE });
    }
  });
}

/** A field that `item` lacks is empty. */
export function createItemFormValues(item: Partial<NewItem>): ItemFormValues {
  return {
    name: item.name ?? '',
    productCode: item.productCode ?? '',
    productNo: item.productNo ?? '',
    category: item.category ?? '',
    barcodeId: item.barcodeId ?? '',
    rfidTagId: item.rfidTagId ?? '',
    reusedTags: [],
    metalType: item.metalType ?? '',
    karat: String(item.karat ?? ''),
    colour: item.colour ?? '',
    grossWeightG: item.grossWeightG?.toFixed(3) ?? '',
    netWeightG: item.netWeightG?.toFixed(3) ?? '',
    stoneDetails: item.stoneDetails ?? '',
    size: item.size ?? '',
    price: typeof item.price === 'number' ? formatUnambiguousDecimal(item.price) : '',
    certificateNo: item.certificateNo ?? '',
    locationId: item.locationId ?? '',
    quantity: String(item.quantity ?? 1),
    reason: '',
    statusAtZero: 'sold',
    notes: item.notes ?? '',
  };
}

import type { ItemChanges, ItemEvent } from '@app/api/generated';
import type { IconName } from '@app/components/Icon';
import {
  formatCount,
  formatInteger,
  formatPrice,
  formatWeight,
  STATUS_LABELS,
} from '@app/domain/format';
import type { ItemStatus } from '@app/domain/items/quantity';
import type { Tone } from '@app/theme/colors';

export type EventChange = Pick<ItemEvent, 'type' | 'field' | 'oldValue' | 'newValue'>;

export interface EventDescription {
  icon: IconName;
  tone: Tone;
  title: string;
}

const FIELD_LABELS: Record<string, string> = {
  name: 'Name',
  productCode: 'Product code',
  productNo: 'Product no.',
  category: 'Category',
  barcodeId: 'Barcode',
  rfidTagId: 'RFID tag',
  metalType: 'Metal',
  karat: 'Karat',
  colour: 'Colour',
  grossWeightG: 'Gross weight',
  netWeightG: 'Net weight',
  stoneDetails: 'Stones',
  size: 'Size',
  price: 'Price',
  certificateNo: 'Certificate no.',
  locationId: 'Location',
  quantity: 'Quantity',
  status: 'Status',
  notes: 'Notes',
} satisfies Record<keyof ItemChanges | 'quantity', string>;

function formatValue(field: string, value: string, currencyNote: string): string {
  switch (field) {
    case 'grossWeightG':
    case 'netWeightG':
      return formatWeight(Number(value));
    case 'price':
      return formatPrice(Number(value), currencyNote);
    case 'quantity':
      return formatInteger(Number(value));
    case 'karat':
      return `${value}K`;
    case 'status':
      return STATUS_LABELS[value as ItemStatus];
    default:
      return value;
  }
}

function describeFieldChange(event: EventChange, currencyNote: string): string {
  const label = FIELD_LABELS[event.field] ?? 'Detail';
  const [oldText, newText] = [event.oldValue, event.newValue].map(
    value => value && formatValue(event.field, value, currencyNote),
  );
  if (oldText && newText) {
    return `${label}: ${oldText} → ${newText}`;
  }
  return newText ? `${label} added: ${newText}` : `${label} removed: ${oldText}`;
}

function describePhotoChange({ oldValue, newValue }: EventChange): string {
  if (!newValue) {
    return 'Photo removed';
  }
  return oldValue ? 'Photo replaced' : 'Photo added';
}

/** Puts a history entry in the user's words, such as `Net weight: 3.300 g → 3.320 g`. */
export function describeEvent(event: EventChange, currencyNote: string): EventDescription {
  if (event.field === 'photo') {
    return { icon: 'camera-outline', tone: 'accent', title: describePhotoChange(event) };
  }
  const title = describeFieldChange(event, currencyNote);
  switch (event.type) {
    case 'create': {
      const quantity = Number(event.newValue);
      const suffix = quantity > 1 ? ` with ${formatCount(quantity, 'piece')}` : '';
      return { icon: 'plus', tone: 'accent', title: `Added${suffix}` };
    }
    case 'delete':
      return { icon: 'trash-can-outline', tone: 'danger', title: 'Deleted' };
    case 'qty':
      return { icon: 'plus-minus-variant', tone: 'info', title };
    case 'move':
      return { icon: 'map-marker-right-outline', tone: 'accent', title };
    case 'status':
      return event.newValue === 'missing'
        ? { icon: 'alert-outline', tone: 'danger', title }
        : { icon: 'tag-outline', tone: 'silver', title };
    case 'edit':
      return { icon: 'pencil-outline', tone: 'accent', title };
  }
}

import type { Item } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { formatPrice, formatWeight } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote } from '@app/redux/selectors';

// A longer value goes below its label, where it has the whole row.
const MAX_INLINE_VALUE_LENGTH = 22;

const TAG_KINDS = [
  { field: 'rfidTagId', label: 'RFID', icon: 'nfc-variant', tone: 'info' },
  { field: 'barcodeId', label: 'Barcode', icon: 'barcode', tone: 'silver' },
] as const;

function FieldRow({ label, value }: { label: string; value: string | false }) {
  if (!value) {
    return null;
  }
  return value.length > MAX_INLINE_VALUE_LENGTH ? (
    <Row title={label}>
      <Text color="secondaryText">{value}</Text>
    </Row>
  ) : (
    <Row title={label} value={value} />
  );
}

export function DetailsGroup({ item }: { item: Item }) {
  const currencyNote = useAppSelector(selectCurrencyNote);
  const { price, grossWeightG, netWeightG } = item;
  return (
    <Group label="Details" note={item.quantity > 1 ? 'Per piece' : undefined}>
      <FieldRow label="Price" value={price !== null && formatPrice(price, currencyNote)} />
      <FieldRow label="Gross weight" value={grossWeightG !== null && formatWeight(grossWeightG)} />
      <FieldRow label="Net weight" value={netWeightG !== null && formatWeight(netWeightG)} />
      <FieldRow label="Stones" value={item.stoneDetails} />
      <FieldRow label="Size" value={item.size} />
      <FieldRow label="Category" value={item.category} />
      <FieldRow label="Certificate no." value={item.certificateNo} />
      <FieldRow label="Product code" value={item.productCode} />
      <FieldRow label="Product no." value={item.productNo} />
    </Group>
  );
}

export function TagsGroup({ item }: { item: Item }) {
  return (
    <Group label="Tags">
      {TAG_KINDS.map(({ field, label, icon, tone }) => {
        const tag = item[field];
        return (
          tag !== null && (
            <Row
              key={field}
              title={tag}
              titleVariant="bodyMedium"
              titleLineCount={0}
              detail={label}
              leading={<IconTile icon={icon} tone={tone} />}
            />
          )
        );
      })}
    </Group>
  );
}

export function NotesGroup({ item }: { item: Item }) {
  return (
    item.notes !== '' && (
      <Group label="Notes">
        <Row title={item.notes} titleLineCount={0} />
      </Group>
    )
  );
}

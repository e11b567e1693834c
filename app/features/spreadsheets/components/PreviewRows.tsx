/** One component for each kind of row in an import's preview. */
import type { ComponentType } from 'react';

import type {
  InvalidImportRow,
  NewImportRow,
  SkippedImportRow,
  UnchangedImportRow,
  UpdatedImportRow,
} from '@app/api/generated';
import { ExpandableRows } from '@app/components/ExpandableRows';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import {
  formatCount,
  formatInteger,
  formatMetal,
  formatPrice,
  formatWeight,
  joinDetails,
} from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote } from '@app/redux/selectors';

export function NewRow({ row }: { row: NewImportRow }) {
  const currencyNote = useAppSelector(selectCurrencyNote);
  return (
    <Row
      title={row.name}
      titleVariant="bodyStrong"
      detail={joinDetails(
        row.productCode,
        formatMetal(row),
        row.colour,
        row.grossWeightG !== null && formatWeight(row.grossWeightG),
        row.price !== null && formatPrice(row.price, currencyNote),
      )}
      value={`×${formatInteger(row.quantity)}`}
    >
      <Text variant="detail" color="secondaryText" numberOfLines={1}>
        {joinDetails(row.location, `Tag ${row.barcodeId ?? row.rfidTagId}`)}
      </Text>
    </Row>
  );
}

export function UpdatedRow({ row }: { row: UpdatedImportRow }) {
  return (
    <Row title={joinDetails(row.productCode, row.name)} titleVariant="bodyStrong">
      {row.changes.map(({ field, label, oldValue, newValue }) => (
        <Text key={field} variant="detail" color="secondaryText">
          {label}: {oldValue || 'empty'} →{' '}
          <Text variant="detailMedium" color="accent">
            {newValue || 'empty'}
          </Text>
        </Text>
      ))}
    </Row>
  );
}

export function InvalidRow({ row }: { row: InvalidImportRow }) {
  return (
    <Row
      title={joinDetails(`Row ${row.rowNumber}`, row.column)}
      titleVariant="bodyStrong"
      detail={row.value && `“${row.value}”`}
      leading={<IconTile icon="alert-outline" tone="danger" />}
    >
      <Text variant="detail" color="danger">
        {row.message}
      </Text>
    </Row>
  );
}

export function SkippedRow({ row }: { row: SkippedImportRow }) {
  return <Row title={joinDetails(`Row ${row.rowNumber}`, row.reason)} detail={row.text} />;
}

export function UnchangedRow({ row }: { row: UnchangedImportRow }) {
  return <Row title={joinDetails(row.productCode, row.name)} titleLineCount={1} />;
}

interface RowGroupProps<PreviewRow> {
  label: string;
  /** The server lists only the first rows of `totalCount`. */
  rows: PreviewRow[];
  totalCount: number;
  RowComponent: ComponentType<{ row: PreviewRow }>;
}

export function RowGroup<PreviewRow extends { rowNumber: number }>({
  label,
  rows,
  totalCount,
  RowComponent,
}: RowGroupProps<PreviewRow>) {
  if (totalCount === 0) {
    return null;
  }
  const note =
    rows.length < totalCount
      ? `First ${rows.length} of ${formatInteger(totalCount)}`
      : formatCount(totalCount, 'row');
  return (
    <Group label={label} note={note}>
      <ExpandableRows
        entries={rows}
        renderRow={row => <RowComponent key={row.rowNumber} row={row} />}
      />
    </Group>
  );
}

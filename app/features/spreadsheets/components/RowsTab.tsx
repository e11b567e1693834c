import type { ImportPreview } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { NumberTiles } from '@app/components/NumberTiles';
import { Row } from '@app/components/Row';
import { formatCount, formatInteger, formatWeight } from '@app/domain/format';

import { createCountTile } from '../countTiles';
import { joinNames } from '../importText';
import {
  DecimalQuestionGroup,
  DefaultsGroup,
  type OptionProps,
  UpdateStockGroup,
} from './OptionGroups';
import { InvalidRow, NewRow, RowGroup, SkippedRow, UnchangedRow, UpdatedRow } from './PreviewRows';

function TotalsGroup({ preview }: { preview: ImportPreview }) {
  if (preview.totalQuantity === 0) {
    return null;
  }
  return (
    <Group footer={preview.invalidCount > 0 ? 'Without the rows that have problems.' : undefined}>
      <Row title="Pieces" value={formatInteger(preview.totalQuantity)} />
      <Row title="Total gross weight" value={formatWeight(preview.totalGrossWeightG)} />
      {preview.totalNetWeightG > 0 && (
        <Row title="Total net weight" value={formatWeight(preview.totalNetWeightG)} />
      )}
    </Group>
  );
}

function DerivedGroup({ preview }: { preview: ImportPreview }) {
  const { notices, newLocationCount, newPickListValueCount } = preview;
  if (notices.length + newLocationCount + newPickListValueCount === 0) {
    return null;
  }
  const pickListValues = preview.newPickListValues.map(({ kind, value }) =>
    kind === 'karat' ? `${value}K` : value,
  );
  return (
    <Group label="Worked out for you">
      {notices.map(({ message, rowCount }) => (
        <Row
          key={message}
          title={message}
          titleLineCount={0}
          detail={rowCount === null ? undefined : formatCount(rowCount, 'row')}
          leading={<IconTile icon="auto-fix" tone="info" />}
        />
      ))}
      {newLocationCount > 0 && (
        <Row
          title={formatCount(newLocationCount, 'new location')}
          detail={joinNames(preview.newLocations, newLocationCount)}
          leading={<IconTile icon="map-marker-plus-outline" />}
        />
      )}
      {newPickListValueCount > 0 && (
        <Row
          title="New metals, karats or colours"
          detail={joinNames(pickListValues, newPickListValueCount)}
          leading={<IconTile icon="gold" tone="gold" />}
        />
      )}
    </Group>
  );
}

export function RowsTab(props: OptionProps) {
  const { preview } = props;
  return (
    <>
      <DecimalQuestionGroup {...props} />
      <DefaultsGroup {...props} />
      <NumberTiles
        tiles={[
          createCountTile('new', preview.newCount),
          createCountTile('updated', preview.updatedCount),
          preview.unchangedCount > 0
            ? createCountTile('unchanged', preview.unchangedCount)
            : createCountTile('skipped', preview.skippedCount),
          createCountTile('invalid', preview.invalidCount),
        ]}
      />
      <TotalsGroup preview={preview} />
      <RowGroup
        label="With problems"
        rows={preview.invalidRows}
        totalCount={preview.invalidCount}
        RowComponent={InvalidRow}
      />
      <UpdateStockGroup {...props} />
      <RowGroup
        label="Updated"
        rows={preview.updatedRows}
        totalCount={preview.updatedCount}
        RowComponent={UpdatedRow}
      />
      <RowGroup
        label="New"
        rows={preview.newRows}
        totalCount={preview.newCount}
        RowComponent={NewRow}
      />
      <DerivedGroup preview={preview} />
      <RowGroup
        label="Unchanged"
        rows={preview.unchangedRows}
        totalCount={preview.unchangedCount}
        RowComponent={UnchangedRow}
      />
      <RowGroup
        label="Skipped"
        rows={preview.skippedRows}
        totalCount={preview.skippedCount}
        RowComponent={SkippedRow}
      />
    </>
  );
}

import type { ImportColumn, ImportPreview } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { type SelectOption, SelectRow } from '@app/components/SelectRow';
import { Text } from '@app/components/Text';
import { joinDetails } from '@app/domain/format';

import type { OptionProps } from './OptionGroups';

function listFieldOptions(
  { fieldOptions, columns }: ImportPreview,
  column: ImportColumn,
): SelectOption<ImportColumn['field']>[] {
  return [
    { value: null, label: 'Not imported' },
    ...fieldOptions.map(({ field, label }) => {
      const otherColumn = columns.find(other => other.field === field && other !== column);
      return { value: field, label, detail: otherColumn && `Now from “${otherColumn.header}”` };
    }),
  ];
}

export function ColumnsTab({ preview, isDisabled, onUpdate }: OptionProps) {
  return (
    <Group
      label="In your file"
      note="Becomes"
      footer="Tap a column to change what it becomes. A detail that has no column stays as it is on the items you already have."
    >
      {preview.columns.map(column => (
        <SelectRow
          key={column.index}
          title={column.header}
          titleVariant="bodyMedium"
          titleLineCount={1}
          badgeTone={column.field ? 'accent' : 'silver'}
          options={listFieldOptions(preview, column)}
          value={column.field}
          isDisabled={isDisabled}
          onChange={field => onUpdate({ columnMapping: { [column.index]: field } })}
        >
          <Text variant="detail" color="secondaryText" numberOfLines={1}>
            {joinDetails(...column.sampleValues) || 'Empty'}
          </Text>
        </SelectRow>
      ))}
    </Group>
  );
}

import { useState } from 'react';

import { Badge, type BadgeTone } from './Badge';
import { ChoiceRow } from './ChoiceRow';
import { Icon } from './Icon';
import { Sheet } from './overlays/Sheet';
import { Row, type RowProps } from './Row';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface SelectRowProps<Value> extends Omit<RowProps, 'value' | 'onPress' | 'trailing'> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shows the selected option as a badge. */
  badgeTone?: BadgeTone;
  /** A last row in the sheet, such as one that adds an option. */
  sheetAction?: { label: string; onPress: () => void };
}

/** A row that shows the selected option and opens a sheet of all options. For use outside forms. */
export function SelectRow<Value extends string | number | null>({
  options,
  value,
  onChange,
  badgeTone,
  sheetAction,
  ...rowProps
}: SelectRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label ?? '';

  function selectValue(selectedValue: Value): void {
    setIsSheetOpen(false);
    if (selectedValue !== value) {
      onChange(selectedValue);
    }
  }

  return (
    <>
      <Row
        value={badgeTone ? undefined : selectedLabel}
        trailing={
          <>
            {badgeTone && <Badge label={selectedLabel} tone={badgeTone} />}
            <Icon name="unfold-more-horizontal" size={20} />
          </>
        }
        onPress={() => setIsSheetOpen(true)}
        {...rowProps}
      />
      {isSheetOpen && (
        <Sheet title={rowProps.title} onClose={() => setIsSheetOpen(false)}>
          {options.map(option => (
            <ChoiceRow
              key={String(option.value)}
              role="radio"
              title={option.label}
              detail={option.detail}
              isChecked={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
          {sheetAction && (
            <Row
              title={sheetAction.label}
              titleColor="accent"
              onPress={() => {
                setIsSheetOpen(false);
                sheetAction.onPress();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

import { Group } from '@app/components/Group';
import { type SelectOption, SelectRow } from '@app/components/SelectRow';
import { SwitchRow } from '@app/components/SwitchRow';

import type { LabelSettings } from '../labelSettings';

const RESOLUTION_OPTIONS: SelectOption<LabelSettings['dpi']>[] = [
  { value: 203, label: '203 dpi', detail: 'Most label printers' },
  { value: 300, label: '300 dpi', detail: 'Finer label printers, and office printers' },
];

interface PrinterGroupProps {
  settings: LabelSettings;
  onChange: (settings: LabelSettings) => void;
}

export function PrinterGroup({ settings, onChange }: PrinterGroupProps) {
  return (
    <Group label="Printer" footer="Print one label and scan it before a long run.">
      <SelectRow
        title="Resolution"
        options={RESOLUTION_OPTIONS}
        value={settings.dpi}
        onChange={dpi => onChange({ ...settings, dpi })}
      />
      <SwitchRow
        title="Always use Data Matrix"
        detail="The square code is easier for a phone’s camera. Laser readers can’t read it."
        isOn={settings.isDataMatrixOnly}
        onChange={isDataMatrixOnly => onChange({ ...settings, isDataMatrixOnly })}
      />
    </Group>
  );
}

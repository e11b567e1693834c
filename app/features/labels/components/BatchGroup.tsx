import { Group } from '@app/components/Group';
import { SelectRow } from '@app/components/SelectRow';
import { formatInteger } from '@app/domain/format';

import type { LabelBatch } from '../labelJobs';

export function formatBatchRange({ start, end }: LabelBatch): string {
  return `${formatInteger(start + 1)}–${formatInteger(end)}`;
}

interface BatchGroupProps {
  batches: LabelBatch[];
  batchIndex: number;
  onChange: (batchIndex: number) => void;
}

export function BatchGroup({ batches, batchIndex, onChange }: BatchGroupProps) {
  return (
    <Group footer={`This many labels print in ${batches.length} batches, one PDF each.`}>
      <SelectRow
        title="Batch"
        options={batches.map((batch, value) => ({
          value,
          label: `Labels ${formatBatchRange(batch)}`,
        }))}
        value={batchIndex}
        onChange={onChange}
      />
    </Group>
  );
}

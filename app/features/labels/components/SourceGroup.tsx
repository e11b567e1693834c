import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { SwitchRow } from '@app/components/SwitchRow';
import { formatCount, formatInteger } from '@app/domain/format';

import type { LabelSource } from '../selectors';

interface SourceGroupProps {
  source: LabelSource;
  outOfStockCount: number;
  includesOutOfStock: boolean;
  onChange: (includesOutOfStock: boolean) => void;
}

export function SourceGroup({
  source,
  outOfStockCount,
  includesOutOfStock,
  onChange,
}: SourceGroupProps) {
  return (
    <Group label="Items" note={formatCount(source.items.length, 'item')}>
      <Row title={source.title} detail={source.detail} />
      {outOfStockCount > 0 && (
        <SwitchRow
          title="Include items not in stock"
          detail={`${formatInteger(outOfStockCount)} sold, missing or archived`}
          isOn={includesOutOfStock}
          onChange={onChange}
        />
      )}
    </Group>
  );
}

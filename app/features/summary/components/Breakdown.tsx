import { useState } from 'react';

import { Group } from '@app/components/Group';
import { SegmentedControl } from '@app/components/SegmentedControl';
import type { StockGrouping, StockSummary } from '@app/domain/stockSummary';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocationsById } from '@app/redux/selectors';

import { type BreakdownMeasure, chooseMeasure, listBreakdownEntries } from '../breakdown';
import { TotalsRow } from './TotalsRow';

const SEGMENTS: { value: StockGrouping; label: string }[] = [
  { value: 'metal', label: 'Metal' },
  { value: 'location', label: 'Location' },
  { value: 'category', label: 'Category' },
];

const MEASURE_LABELS: Record<BreakdownMeasure, string> = {
  netWeightMg: 'Net weight',
  grossWeightMg: 'Gross weight',
  pieceCount: 'Pieces',
};

export function Breakdown({ summary }: { summary: StockSummary }) {
  const locations = useAppSelector(selectLocationsById);
  const [grouping, setGrouping] = useState<StockGrouping>('metal');
  const measure = chooseMeasure(summary);

  return (
    <>
      <SegmentedControl segments={SEGMENTS} value={grouping} onChange={setGrouping} />
      <Group label="In stock" note={MEASURE_LABELS[measure]}>
        {listBreakdownEntries(summary, grouping, locations).map((entry, index) => (
          <TotalsRow key={index} measure={measure} {...entry} />
        ))}
      </Group>
    </>
  );
}

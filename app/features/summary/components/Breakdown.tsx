import { useState } from 'react';

import { ExpandableRows } from '@app/components/ExpandableRows';
import { Group } from '@app/components/Group';
import { SegmentedControl } from '@app/components/SegmentedControl';
import type { StockGrouping, StockSummary } from '@app/domain/stock/stockSummary';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocationsById } from '@app/redux/selectors';

import { type BreakdownMeasure, chooseMeasure, listBreakdownEntries } from '../breakdown';
import { TotalsRow } from './TotalsRow';

// Categories are free text, so an imported stock may have hundreds.
const INITIAL_ROW_COUNT = 12;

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
        <ExpandableRows
          entries={listBreakdownEntries(summary, grouping, locations)}
          initialRowCount={INITIAL_ROW_COUNT}
          renderRow={entry => (
            <TotalsRow key={JSON.stringify(entry.filters)} measure={measure} {...entry} />
          )}
        />
      </Group>
    </>
  );
}

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { formatCount } from '@app/domain/format';
import { AMOUNT_FIELDS } from '@app/domain/stock/itemFilters';
import type { StockSummary } from '@app/domain/stock/stockSummary';
import { EMPTY_FIELD_LABELS } from '@app/features/stock/filterValues';
import { useOpenStockList } from '@app/features/stock/useOpenStockList';

/** Renders nothing when every item in stock has both weights and a price. */
export function EmptyFieldsGroup({ counts }: { counts: StockSummary['emptyFieldCounts'] }) {
  const openStockList = useOpenStockList();
  const fields = AMOUNT_FIELDS.filter(field => counts[field] > 0);

  if (fields.length === 0) {
    return null;
  }
  return (
    <Group label="To complete" footer="Until these are filled in, the totals are too low.">
      {fields.map(field => (
        <Row
          key={field}
          title={EMPTY_FIELD_LABELS[field]}
          value={formatCount(counts[field], 'item')}
          hasChevron
          onPress={() => openStockList({ status: ['in_stock'], emptyField: field })}
        />
      ))}
    </Group>
  );
}

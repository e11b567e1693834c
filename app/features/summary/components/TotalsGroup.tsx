import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { fromThousandths } from '@app/domain/decimals';
import { formatInteger, formatMilligrams, formatPrice } from '@app/domain/format';
import type { ItemStatus } from '@app/domain/items/quantity';
import { getFineGoldMg, type StockTotals } from '@app/domain/stock/stockSummary';
import { useOpenStockList } from '@app/features/stock/useOpenStockList';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote } from '@app/redux/selectors';

interface TotalsGroupProps {
  label: string;
  footer: string;
  /** The status of the items that `totals` covers. */
  status: ItemStatus;
  totals: StockTotals;
}

/** Renders nothing when `totals` covers no items. */
export function TotalsGroup({ status, totals, ...groupProps }: TotalsGroupProps) {
  const currencyNote = useAppSelector(selectCurrencyNote);
  const openStockList = useOpenStockList();
  const weights = [
    { title: 'Gross weight', weightMg: totals.grossWeightMg },
    { title: 'Net weight', weightMg: totals.netWeightMg },
    { title: 'Fine gold', weightMg: getFineGoldMg(totals) },
  ].filter(({ weightMg }) => weightMg > 0);

  if (totals.itemCount === 0) {
    return null;
  }
  return (
    <Group {...groupProps}>
      <Row
        title="Items"
        value={formatInteger(totals.itemCount)}
        hasChevron
        onPress={() => openStockList({ status: [status] })}
      />
      <Row title="Pieces" value={formatInteger(totals.pieceCount)} />
      {weights.map(({ title, weightMg }) => (
        <Row key={title} title={title} value={formatMilligrams(weightMg)} />
      ))}
      {totals.valueThousandths > 0 && (
        <Row
          title="Value"
          value={formatPrice(fromThousandths(totals.valueThousandths), currencyNote)}
        />
      )}
    </Group>
  );
}

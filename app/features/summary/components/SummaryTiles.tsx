import { useNavigation } from '@react-navigation/native';

import { NumberTiles } from '@app/components/NumberTiles';
import { formatInteger } from '@app/domain/format';
import { getFineGoldMg, type StockSummary } from '@app/domain/stock/stockSummary';
import { useOpenStockList } from '@app/features/stock/useOpenStockList';
import { useAppSelector } from '@app/redux/hooks';
import { selectAudits } from '@app/redux/selectors';

import { formatCompactWeight, formatDaysSince } from '../summaryText';

export function SummaryTiles({ summary: { inStock, missing } }: { summary: StockSummary }) {
  const navigation = useNavigation();
  const openStockList = useOpenStockList();
  const lastClosedAt = useAppSelector(
    state => selectAudits(state).find(audit => audit.closedAt)?.closedAt,
  );

  return (
    <NumberTiles
      tiles={[
        {
          icon: 'diamond-stone',
          tone: 'accent',
          label: 'Items in stock',
          value: formatInteger(inStock.itemCount),
          onPress: () => openStockList({ status: ['in_stock'] }),
        },
        {
          icon: 'gold',
          tone: 'gold',
          label: 'Fine gold',
          value: formatCompactWeight(getFineGoldMg(inStock)),
        },
        {
          icon: 'alert-outline',
          tone: missing.itemCount > 0 ? 'danger' : 'silver',
          label: 'Missing',
          value: formatInteger(missing.itemCount),
          onPress: missing.itemCount > 0 ? () => openStockList({ status: ['missing'] }) : undefined,
        },
        {
          icon: 'clipboard-check-outline',
          tone: 'info',
          label: lastClosedAt ? 'Since last audit' : 'Last audit',
          value: lastClosedAt ? formatDaysSince(lastClosedAt, new Date()) : 'None',
          onPress: () => navigation.navigate('Tabs', { screen: 'Audits' }, { pop: true }),
        },
      ]}
    />
  );
}

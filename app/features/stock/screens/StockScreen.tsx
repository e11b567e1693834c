import { Screen } from '@app/components/screen/Screen';
import { useAppSelector } from '@app/redux/hooks';
import { selectItemCount } from '@app/redux/selectors';

import { EmptyStock } from '../components/EmptyStock';
import { MoreButton } from '../components/MoreButton';
import { QueryChips } from '../components/QueryChips';
import { StockActions } from '../components/StockActions';
import { StockList } from '../components/StockList';
import { StockSearchBar } from '../components/StockSearchBar';

export function StockScreen() {
  const hasItems = useAppSelector(state => selectItemCount(state) > 0);

  if (!hasItems) {
    return (
      <Screen title="Stock" hasLargeTitle actions={<MoreButton />}>
        <EmptyStock />
      </Screen>
    );
  }
  return (
    <Screen title="Stock" hasLargeTitle actions={<StockActions />} isScrollable={false}>
      <StockSearchBar />
      <QueryChips />
      <StockList />
    </Screen>
  );
}

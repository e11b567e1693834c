import { useNavigation } from '@react-navigation/native';

import type { ItemFilters } from '@app/domain/stock/itemFilters';
import { useAppDispatch } from '@app/redux/hooks';
import { stockQueryChanged } from '@app/redux/stockQuerySlice';

/** Returns a function that goes back to the stock list, narrowed by the given filters alone. */
export function useOpenStockList(): (filters: ItemFilters) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return filters => {
    dispatch(stockQueryChanged({ text: '', filters }));
    navigation.navigate('Tabs', { screen: 'Stock' }, { pop: true });
  };
}

import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@app/components/IconButton';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { stockQueryChanged } from '@app/redux/stockQuerySlice';

import { selectStockQuery } from '../selectors';
import { MoreButton } from './MoreButton';

/** The buttons in the header of a stock that has items. */
export function StockActions() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isGrid = useAppSelector(state => selectStockQuery(state).layout === 'grid');

  return (
    <>
      <IconButton
        icon="chart-box-outline"
        label="Summary"
        onPress={() => navigation.navigate('Summary')}
      />
      <IconButton
        icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
        label={isGrid ? 'Show as list' : 'Show as photo grid'}
        onPress={() => dispatch(stockQueryChanged({ layout: isGrid ? 'list' : 'grid' }))}
      />
      <MoreButton />
    </>
  );
}

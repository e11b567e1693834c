import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { ScreenScrollView } from '@app/components/screen/ScreenScrollView';
import { hasActiveFilters } from '@app/domain/stock/itemFilters';
import { useAppDispatch } from '@app/redux/hooks';
import { type StockQuery, stockQueryChanged } from '@app/redux/stockQuerySlice';

export function NoMatches({ text, filters }: Pick<StockQuery, 'text' | 'filters'>) {
  const dispatch = useAppDispatch();
  const isFiltered = hasActiveFilters(filters);

  return (
    <ScreenScrollView>
      <EmptyState
        icon="magnify"
        tone="silver"
        title="No matching items"
        message={isFiltered ? 'Try fewer filters.' : 'Check the spelling, or try fewer words.'}
      >
        {isFiltered && text !== '' ? (
          <Button
            label="Search all stock"
            variant="soft"
            onPress={() => dispatch(stockQueryChanged({ filters: {} }))}
          />
        ) : (
          <Button
            label="Show all items"
            variant="soft"
            onPress={() => dispatch(stockQueryChanged({ text: '', filters: {} }))}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}

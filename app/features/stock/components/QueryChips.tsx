import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@app/components/Chip';
import { parseSearchTerms, removeSearchTerm } from '@app/domain/search/searchTerms';
import { FILTER_FIELDS, type FilterField, listActiveFields } from '@app/domain/stock/itemFilters';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote, selectLocationsById } from '@app/redux/selectors';
import { stockFiltersChanged, stockQueryChanged } from '@app/redux/stockQuerySlice';
import { SCREEN_MARGIN } from '@app/theme/metrics';

import { EMPTY_FIELD_LABELS, FILTER_LABELS, formatFilterValue } from '../filterValues';
import { selectStockQuery } from '../selectors';
import { FilterSheet } from './FilterSheet';

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return (
    <Chip
      label={label}
      aria-label={`Remove ${label}`}
      variant="soft"
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

function SearchTermChips({ text }: { text: string }) {
  const dispatch = useAppDispatch();
  const terms = parseSearchTerms(text, useAppSelector(selectCurrencyNote));
  // The chip of one plain word would only repeat the search field.
  if (terms.length === 1 && !terms[0]?.isPhrase) {
    return null;
  }
  return terms.map((term, index) => (
    <RemovableChip
      key={term.startIndex}
      label={term.label}
      onRemove={() => dispatch(stockQueryChanged({ text: removeSearchTerm(text, index) }))}
    />
  ));
}

function FilterChip({ field, onPress }: { field: FilterField; onPress: () => void }) {
  const locations = useAppSelector(selectLocationsById);
  const values = useAppSelector(state => selectStockQuery(state).filters[field]) ?? [];
  const labels = values.map(value => formatFilterValue(field, value, locations));

  if (labels.length === 0) {
    return <Chip label={FILTER_LABELS[field]} trailingIcon="chevron-down" onPress={onPress} />;
  }
  return (
    <Chip
      label={labels.length > 2 ? `${labels[0]} +${labels.length - 1}` : labels.join(', ')}
      aria-label={`${FILTER_LABELS[field]}: ${labels.join(', ')}`}
      variant="filled"
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

/** Whatever narrows the list comes first, so that it is in sight: search terms, then set filters. */
export function QueryChips() {
  const dispatch = useAppDispatch();
  const { text, filters } = useAppSelector(selectStockQuery);
  const [openField, setOpenField] = useState<FilterField | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const activeFields = listActiveFields(filters);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0 });
  }, [filters]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <SearchTermChips text={text} />
        {filters.emptyField && (
          <RemovableChip
            label={EMPTY_FIELD_LABELS[filters.emptyField]}
            onRemove={() => dispatch(stockFiltersChanged({ emptyField: undefined }))}
          />
        )}
        {activeFields.length > 0 && (
          <Chip
            label="Clear"
            aria-label="Clear filters"
            trailingIcon="close"
            onPress={() => dispatch(stockQueryChanged({ filters: {} }))}
          />
        )}
        {[...new Set([...activeFields, ...FILTER_FIELDS])].map(field => (
          <FilterChip key={field} field={field} onPress={() => setOpenField(field)} />
        ))}
      </ScrollView>
      {openField && <FilterSheet field={openField} onClose={() => setOpenField(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: 6 },
  chips: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
});

import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { SCREEN_MARGIN } from '@app/theme/metrics';

import { GroupCell, GroupLabel } from './Group';

export interface ListGroup<Row> {
  key: string;
  label: string;
  note?: string;
  /** A button opposite the label. */
  action?: ReactNode;
  rows: readonly Row[];
}

interface GroupedListProps<Row> {
  groups: ListGroup<Row>[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  /** The list scrolls to its start when this changes. */
  scrollResetKey?: string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState?: ReactElement;
}

/** Labelled groups of any number of rows. A `Row` must have no `rows` property. */
export function GroupedList<Row extends object>(props: GroupedListProps<Row>) {
  const { groups, getRowKey, renderRow, scrollResetKey } = props;
  type Entry = Row | ListGroup<Row>;
  const isGroup = (entry: Entry): entry is ListGroup<Row> => 'rows' in entry;
  // Rows are not wrapped, so that a change to one of 50,000 allocates no object per row.
  const entries = useMemo(
    () =>
      ([] as Entry[]).concat(...groups.flatMap<readonly Entry[]>(group => [[group], group.rows])),
    [groups],
  );

  const listRef = useRef<FlashListRef<Entry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function isGroupBoundary(index: number): boolean {
    const entry = entries[index];
    return !entry || isGroup(entry);
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={entry => (isGroup(entry) ? `group/${entry.key}` : getRowKey(entry))}
      getItemType={entry => (isGroup(entry) ? 'label' : 'row')}
      renderItem={({ item: entry, index }) =>
        isGroup(entry) ? (
          <View style={styles.labelRow}>
            <View style={styles.label}>
              <GroupLabel label={entry.label} note={entry.note} />
            </View>
            {entry.action ? <View style={styles.action}>{entry.action}</View> : null}
          </View>
        ) : (
          <GroupCell isFirst={isGroupBoundary(index - 1)} isLast={isGroupBoundary(index + 1)}>
            {renderRow(entry)}
          </GroupCell>
        )
      }
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'baseline' },
  label: { flex: 1 },
  action: { marginLeft: -2 * SCREEN_MARGIN, marginRight: SCREEN_MARGIN + 8 },
});

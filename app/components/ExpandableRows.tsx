import { type ReactNode, useState } from 'react';

import { formatInteger } from '@app/domain/format';

import { Icon } from './Icon';
import { Row } from './Row';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

interface ExpandableRowsProps<Entry> {
  entries: readonly Entry[];
  /** Returns a keyed row. */
  renderRow: (entry: Entry) => ReactNode;
  initialRowCount?: number;
}

/** The first rows of a `Group`, and a row that shows more. */
export function ExpandableRows<Entry>({
  entries,
  renderRow,
  initialRowCount = INITIAL_ROW_COUNT,
}: ExpandableRowsProps<Entry>) {
  const [visibleCount, setVisibleCount] = useState(initialRowCount);
  const nextPageSize = Math.min(PAGE_SIZE, entries.length - visibleCount);
  return (
    <>
      {entries.slice(0, visibleCount).map(renderRow)}
      {nextPageSize > 0 && (
        <Row
          title={`Show ${formatInteger(nextPageSize)} more`}
          titleColor="accent"
          trailing={<Icon name="chevron-down" size={20} color="accent" />}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

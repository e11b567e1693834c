import type { AuditLine } from '@app/api/generated';
import { IconTile } from '@app/components/IconTile';
import { Row, type RowProps } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { getLineTitle, listLineNotes } from '@app/domain/audits/lineNotes';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocationsById } from '@app/redux/selectors';
import { ROW_THUMBNAIL_SIZE } from '@app/theme/metrics';

interface LineRowProps extends Omit<RowProps, 'title' | 'leading' | 'children'> {
  line: AuditLine;
}

/** An audit line with its thumbnail and notes. */
export function LineRow({ line, ...rowProps }: LineRowProps) {
  const notes = listLineNotes(line, useAppSelector(selectLocationsById));
  return (
    <Row
      title={getLineTitle(line)}
      // The smaller type fits a 24-digit RFID tag on one line.
      titleVariant={line.itemId === null ? 'control' : 'bodyStrong'}
      leading={
        line.itemId === null ? (
          <IconTile icon="help" tone="info" size={ROW_THUMBNAIL_SIZE} />
        ) : (
          <ItemThumbnail item={line} size={ROW_THUMBNAIL_SIZE} />
        )
      }
      {...rowProps}
    >
      {notes.map(note => (
        <Text key={note} variant="detailMedium" color={line.isExpected ? 'warning' : 'info'}>
          {note}
        </Text>
      ))}
    </Row>
  );
}

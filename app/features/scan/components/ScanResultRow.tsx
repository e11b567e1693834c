import { memo } from 'react';

import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';
import { getLineTitle } from '@app/domain/audits/lineNotes';
import type { ScanResult } from '@app/domain/scanning/scanResults';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';

import { describeScanResult } from '../describeScanResult';

interface ScanResultRowProps {
  result: ScanResult;
  onUndo: (lineId: string, entryId: string) => Promise<void>;
}

// Memoised, because each scan shifts the index of every row.
export const ScanResultRow = memo(function ScanResultRow({ result, onUndo }: ScanResultRowProps) {
  const itemStatus = useAppSelector(state => selectItem(state, result.line.id)?.status);
  const { icon, tone, detail, note } = describeScanResult(result, itemStatus);
  const title = getLineTitle(result.line);
  const lastEntryId = result.entryIds.at(-1);

  return (
    <Row
      title={title}
      titleVariant="bodyMedium"
      titleColor={result.outcome === 'failed' ? 'danger' : 'text'}
      detail={detail}
      leading={<IconTile icon={icon} tone={tone} />}
      action={
        lastEntryId && (
          <TextButton
            label="Undo"
            accessibleName={`Undo scan of ${title}`}
            onPress={() => onUndo(result.line.id, lastEntryId)}
          />
        )
      }
    >
      {note ? (
        <Text variant="detailMedium" color={result.line.isExpected ? 'warning' : 'info'}>
          {note}
        </Text>
      ) : null}
    </Row>
  );
});

import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { ImportPreview, ImportResult } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { NumberTiles } from '@app/components/NumberTiles';
import { ModalScreen } from '@app/components/screen/Screen';
import { listRecords } from '@app/domain/replica/buckets';
import { useOpenStockList } from '@app/features/stock/useOpenStockList';
import { useAppSelector } from '@app/redux/hooks';
import { selectItems } from '@app/redux/selectors';

import { createCountTile } from '../countTiles';
import { describeResult } from '../importText';

interface ResultStepProps {
  preview: ImportPreview;
  result: ImportResult;
}

/** When the import created its first item. Undefined until a pull has delivered that item. */
function useFirstCreatedAt({ newRows }: ImportPreview): string | undefined {
  const items = useAppSelector(selectItems);
  const productCode = newRows[0]?.productCode;
  return useMemo(
    () => listRecords(items).find(item => item.productCode === productCode)?.createdAt,
    [items, productCode],
  );
}

export function ResultStep({ preview, result }: ResultStepProps) {
  const navigation = useNavigation();
  const openStockList = useOpenStockList();
  const createdSince = useFirstCreatedAt(preview);
  const hasNewItems = result.createdCount > 0;

  return (
    <ModalScreen
      title="Import"
      closeLabel="Done"
      footerNote={
        hasNewItems && !createdSince ? 'The new items haven’t reached this phone yet.' : undefined
      }
      footer={[
        <Button
          key="stock"
          label="See the stock"
          variant={hasNewItems ? 'soft' : 'filled'}
          onPress={() => openStockList({})}
        />,
        hasNewItems && (
          <Button
            key="labels"
            label="Print labels"
            icon="printer-outline"
            isDisabled={!createdSince}
            onPress={() => navigation.navigate('Labels', { createdSince })}
          />
        ),
      ]}
    >
      <EmptyState icon="check-bold" tone="success" {...describeResult(result)} />
      <NumberTiles
        tiles={[
          createCountTile('new', result.createdCount),
          createCountTile('updated', result.updatedCount),
          createCountTile('unchanged', result.unchangedCount),
          createCountTile('skipped', result.skippedCount),
        ]}
      />
    </ModalScreen>
  );
}

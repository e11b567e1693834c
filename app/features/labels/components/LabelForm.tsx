import { useMemo, useState } from 'react';

import { Button } from '@app/components/Button';
import { ModalScreen } from '@app/components/screen/Screen';
import { formatCount } from '@app/domain/format';
import { usePdfSharing } from '@app/features/documents/usePdfSharing';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote } from '@app/redux/selectors';

import { createLabelDocument } from '../labelDocument';
import { countLabelsPerPage, LABEL_FORMATS } from '../labelFormats';
import { type LabelBatch, planLabelJob, splitIntoBatches } from '../labelJobs';
import type { LabelSettings } from '../labelSettings';
import type { LabelSource } from '../selectors';
import { BatchGroup, formatBatchRange } from './BatchGroup';
import { FormatGroup } from './FormatGroup';
import { LabelPreview } from './LabelPreview';
import { PrinterGroup } from './PrinterGroup';
import { SourceGroup } from './SourceGroup';
import { StartPositionRow } from './StartPositionRow';
import { UnprintableGroup } from './UnprintableGroup';

interface LabelFormProps {
  source: LabelSource;
  /** An item that the user chose by itself gets its label whatever its status. */
  isSingleItem: boolean;
  settings: LabelSettings;
  onChangeSettings: (settings: LabelSettings) => void;
}

function getPrintButtonLabel(batch: LabelBatch | undefined, batchCount: number): string {
  if (!batch) {
    return 'Nothing to print';
  }
  return batchCount > 1
    ? `Print labels ${formatBatchRange(batch)}`
    : `Print ${formatCount(batch.end, 'label')}`;
}

export function LabelForm({ source, isSingleItem, settings, onChangeSettings }: LabelFormProps) {
  const currencyNote = useAppSelector(selectCurrencyNote);
  const { sharePdf, progressDialog } = usePdfSharing();
  const [includesOutOfStock, setIncludesOutOfStock] = useState(isSingleItem);
  const [startPosition, setStartPosition] = useState(0);
  const [requestedBatchIndex, setRequestedBatchIndex] = useState(0);

  const inStockItems = useMemo(
    () => source.items.filter(item => item.status === 'in_stock'),
    [source.items],
  );
  const items = includesOutOfStock ? source.items : inStockItems;
  const { printableItems, unprintableItems } = useMemo(
    () => planLabelJob(items, settings),
    [items, settings],
  );
  const format = LABEL_FORMATS[settings.formatId];
  const labelsPerPage = countLabelsPerPage(format);
  const batches = splitIntoBatches(printableItems.length, labelsPerPage, startPosition);
  const batchIndex = Math.min(requestedBatchIndex, batches.length - 1);
  const batch = batches[batchIndex];

  return (
    <ModalScreen
      title="Labels"
      closeLabel="Close"
      footerNote={batch && 'Print the PDF at actual size (100%).'}
      footer={
        <Button
          label={getPrintButtonLabel(batch, batches.length)}
          icon="printer-outline"
          isDisabled={!batch}
          onPress={() =>
            batch && sharePdf(createLabelDocument(printableItems, batch, settings, currencyNote))
          }
        />
      }
    >
      <LabelPreview items={printableItems} settings={settings} />
      <UnprintableGroup entries={unprintableItems} />
      {!isSingleItem && (
        <SourceGroup
          source={source}
          outOfStockCount={source.items.length - inStockItems.length}
          includesOutOfStock={includesOutOfStock}
          onChange={setIncludesOutOfStock}
        />
      )}
      {batches.length > 1 && (
        <BatchGroup batches={batches} batchIndex={batchIndex} onChange={setRequestedBatchIndex} />
      )}
      <FormatGroup
        formatId={settings.formatId}
        onChange={formatId => onChangeSettings({ ...settings, formatId })}
      >
        {labelsPerPage > 1 && batchIndex === 0 && (
          <StartPositionRow
            page={format.page}
            startPosition={startPosition}
            labelCount={printableItems.length}
            onChange={setStartPosition}
          />
        )}
      </FormatGroup>
      <PrinterGroup settings={settings} onChange={onChangeSettings} />
      {progressDialog}
    </ModalScreen>
  );
}

import type { AuditLine } from '@app/api/generated';
import {
  type AuditWeights,
  getLineTotals,
  getMissingQuantity,
  type WeightTotals,
} from '@app/domain/audits/auditWeights';
import { getLineResult, type LineResult } from '@app/domain/audits/counting';
import { getLineTitle, listLineNotes } from '@app/domain/audits/lineNotes';
import { fromThousandths } from '@app/domain/decimals';
import {
  formatCount,
  formatInteger,
  formatMetal,
  formatMilligrams,
  formatPrice,
  formatWeight,
  joinDetails,
} from '@app/domain/format';

import { getWeightsFootnote, RESULT_LABELS } from '../auditText';
import type { LocationSummary } from '../lineLists';
import {
  type Block,
  createText,
  FULL_WIDTH,
  NOTE_STYLE,
  stackBlocks,
  type TextStyle,
} from './drawing';
import type { Report } from './reportDocument';
import { type Cell, createColumns, createRow, createTable, type Section } from './tables';

const NO_VALUE = '–';

const LINE_COLUMNS = createColumns([
  ['Code', 66],
  ['Name', 134],
  ['Location', 70],
  ['Metal', 54],
  ['Unit weight', 56, 'right'],
  ['Expected', 44, 'right'],
  ['Counted', 41, 'right'],
  ['Result', 58, 'right'],
]);

const LOCATION_COLUMNS = createColumns([
  ['Location', 243],
  ['Expected', 70, 'right'],
  ['Found', 70, 'right'],
  ['Short', 70, 'right'],
  ['Missing', 70, 'right'],
]);

const WEIGHT_COLUMNS = createColumns([
  ['Metal', 93],
  ['Expected weight', 80, 'right'],
  ['Expected value', 100, 'right'],
  ['Missing pieces', 70, 'right'],
  ['Missing weight', 80, 'right'],
  ['Missing value', 100, 'right'],
]);

const RESULT_STYLES: Record<LineResult, TextStyle> = {
  pending: {},
  found: {},
  short: { font: 'strong', color: 'warning' },
  missing: { font: 'strong', color: 'danger' },
  unexpected: { font: 'strong', color: 'info' },
};

/** What a claim needs: the size of the loss, and the tags that identify the item. */
function describeLoss(line: AuditLine, currencyNote: string): string {
  const { missingQty, missingMg, missingValueThousandths } = getLineTotals(line);
  return joinDetails(
    `${formatCount(missingQty, 'piece')} missing`,
    missingMg > 0 && formatMilligrams(missingMg),
    missingValueThousandths > 0 &&
      formatPrice(fromThousandths(missingValueThousandths), currencyNote),
    line.rfidTagId && `RFID ${line.rfidTagId}`,
    line.barcodeId && `Barcode ${line.barcodeId}`,
  );
}

function createLineRow(line: AuditLine, { store, locationsById }: Report): Block {
  const result = getLineResult(line, 'closed');
  const notes = listLineNotes(line, locationsById);
  const isLoss = getMissingQuantity(line) > 0;
  if (isLoss) {
    notes.push(describeLoss(line, store.currencyNote));
  }
  const cells = [
    { text: line.productCode || NO_VALUE },
    { text: getLineTitle(line) },
    { text: line.locationName || NO_VALUE },
    { text: formatMetal(line) || NO_VALUE },
    { text: line.grossWeightG === null ? NO_VALUE : formatWeight(line.grossWeightG) },
    { text: formatInteger(line.expectedQty) },
    { text: formatInteger(line.countedQty) },
    { text: RESULT_LABELS[result], ...((isLoss || !line.isExpected) && RESULT_STYLES[result]) },
  ];
  return createRow(LINE_COLUMNS, cells, notes);
}

export function createLineTable(title: string, lines: AuditLine[], report: Report): Section {
  // A row is laid out again when its page is drawn, so that 50,000 layouts are not held in memory.
  const rows = lines.map(line => ({
    height: createLineRow(line, report).height,
    draw: () => createLineRow(line, report).draw(),
  }));
  return createTable(`${title} (${formatInteger(lines.length)})`, LINE_COLUMNS, rows);
}

export function createLocationTable(summaries: LocationSummary[]): Section {
  const createCountCell = (count: number, result: LineResult): Cell => ({
    text: formatInteger(count),
    ...(count > 0 && RESULT_STYLES[result]),
  });
  const rows = summaries.map(summary =>
    createRow(LOCATION_COLUMNS, [
      { text: summary.locationName },
      { text: formatInteger(summary.lines.length) },
      createCountCell(summary.foundCount, 'found'),
      createCountCell(summary.shortCount, 'short'),
      createCountCell(summary.missingCount, 'missing'),
    ]),
  );
  return createTable('By location', LOCATION_COLUMNS, rows);
}

function getValuesFootnote({ expectedValueThousandths, unpricedLineCount }: WeightTotals): string {
  if (expectedValueThousandths === 0) {
    return '';
  }
  const omission =
    unpricedLineCount > 0
      ? ` The expected value leaves out ${formatCount(unpricedLineCount, 'unpriced item')}.`
      : '';
  return `Values are the prices recorded at the start.${omission}`;
}

export function createWeightTable({ metals, total }: AuditWeights, currencyNote: string): Section {
  // A sum of 0 can mean that no weight or price is recorded, so it is not printed as a number.
  const formatWeightSum = (milligrams: number) =>
    milligrams > 0 ? formatMilligrams(milligrams) : NO_VALUE;
  const formatValueSum = (thousandths: number) =>
    thousandths > 0 ? formatPrice(fromThousandths(thousandths), currencyNote) : NO_VALUE;

  function createWeightRow(label: string, totals: WeightTotals, font: TextStyle['font']): Block {
    const texts = [
      label,
      formatWeightSum(totals.expectedMg),
      formatValueSum(totals.expectedValueThousandths),
      formatInteger(totals.missingQty),
      formatWeightSum(totals.missingMg),
      formatValueSum(totals.missingValueThousandths),
    ];
    return createRow(
      WEIGHT_COLUMNS,
      texts.map(text => ({ text, font })),
    );
  }

  return createTable('Gross weight and value', WEIGHT_COLUMNS, [
    ...metals.map(totals => createWeightRow(totals.metal, totals, 'body')),
    stackBlocks([
      createWeightRow('Total', total, 'strong'),
      createText(
        `${getWeightsFootnote(total)} ${getValuesFootnote(total)}`,
        FULL_WIDTH,
        NOTE_STYLE,
        4,
      ),
    ]),
  ]);
}

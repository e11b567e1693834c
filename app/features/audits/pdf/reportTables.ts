import type { AuditLine } from '@app/api/generated';
import { type AuditWeights, getMissingQuantity, type WeightTotals } from '@app/domain/auditWeights';
import { getLineResult, type LineResult } from '@app/domain/counting';
import { fromThousandths, toThousandths } from '@app/domain/decimals';
import { formatInteger, formatMetal, formatPrice, formatWeight } from '@app/domain/format';
import { getLineTitle, listLineNotes } from '@app/domain/lineNotes';

import { formatMilligrams, getWeightsFootnote, RESULT_LABELS } from '../auditText';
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
  ['Metal', 143],
  ['Expected weight', 95, 'right'],
  ['Missing pieces', 85, 'right'],
  ['Missing weight', 95, 'right'],
  ['Missing value', 105, 'right'],
]);

const RESULT_STYLES: Record<LineResult, TextStyle> = {
  pending: {},
  found: {},
  short: { font: 'strong', color: 'warning' },
  missing: { font: 'strong', color: 'danger' },
  unexpected: { font: 'strong', color: 'info' },
};

function createLineRow(line: AuditLine, { store, locationsById }: Report): Block {
  const result = getLineResult(line, 'closed');
  const notes = listLineNotes(line, locationsById);
  const missingValue = fromThousandths(toThousandths(line.price) * getMissingQuantity(line));
  if (missingValue > 0) {
    notes.push(`Missing value ${formatPrice(missingValue, store.currencyNote)}`);
  }
  const cells = [
    { text: line.productCode || NO_VALUE },
    { text: getLineTitle(line) },
    { text: line.locationName || NO_VALUE },
    { text: formatMetal(line) || NO_VALUE },
    { text: line.grossWeightG === null ? NO_VALUE : formatWeight(line.grossWeightG) },
    { text: formatInteger(line.expectedQty) },
    { text: formatInteger(line.countedQty) },
    { text: RESULT_LABELS[result], ...RESULT_STYLES[result] },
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

export function createWeightTable({ metals, total }: AuditWeights, currencyNote: string): Section {
  function createWeightRow(label: string, totals: WeightTotals, font: TextStyle['font']): Block {
    const missingValue = fromThousandths(totals.missingValueThousandths);
    const texts = [
      label,
      formatMilligrams(totals.expectedMg),
      formatInteger(totals.missingQty),
      formatMilligrams(totals.missingMg),
      missingValue > 0 ? formatPrice(missingValue, currencyNote) : NO_VALUE,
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
      createText(getWeightsFootnote(total), FULL_WIDTH, NOTE_STYLE, 4),
    ]),
  ]);
}

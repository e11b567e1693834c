/** A closed audit as an A4 document: summary, discrepancies, the other lines, signatures. */
import dayjs from 'dayjs';

import type { Audit, AuditLine, Store } from '@app/api/generated';
import { type AuditWeights, hasWeightOrValue } from '@app/domain/auditWeights';
import { formatDateTime, formatInteger, joinDetails } from '@app/domain/format';
import type { StoreData } from '@app/domain/storeData';
import { createFileNameSegment } from '@app/features/documents/fileNames';
import type { PagedDocument } from '@app/features/documents/sharePagedPdf';
import { LIGHT_COLORS } from '@app/theme/colors';

import { formatClosing, formatFraction, formatScope } from '../auditText';
import { DISCREPANCY_FILTERS, LINE_FILTERS, summarizeLocations } from '../lineLists';
import {
  type Block,
  CONTENT_WIDTH,
  createRectangle,
  createSpacer,
  createText,
  drawPage,
  FULL_WIDTH,
  getEqualBox,
  NOTE_STYLE,
  overlayBlocks,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
  REPORT_CSS,
  stackBlocks,
  type TextStyle,
} from './drawing';
import { createLineTable, createLocationTable, createWeightTable } from './reportTables';
import { paginateSections, type Section } from './tables';

const MAX_SCOPE_NAME_COUNT = 12;
const FACT_LABEL_WIDTH = 62;
const PAGE_NUMBER_WIDTH = 100;

export interface Report {
  store: Pick<Store, 'name' | 'currencyNote'>;
  locationsById: StoreData['locations'];
  audit: Audit;
  sortedLines: readonly AuditLine[];
  weights: AuditWeights;
}

export function getReportFileName({ name, startedAt, closedAt }: Audit): string {
  const date = dayjs(closedAt ?? startedAt).format('YYYY-MM-DD');
  return `audit-${date}-${createFileNameSegment(name) || 'report'}.pdf`;
}

function createFact(label: string, value: string): Block {
  return overlayBlocks([
    createText(label, { x: 0, width: FACT_LABEL_WIDTH }, { color: 'secondaryText' }, 2),
    createText(value, { x: FACT_LABEL_WIDTH, width: CONTENT_WIDTH - FACT_LABEL_WIDTH }, {}, 2),
  ]);
}

function createCountTiles(audit: Audit): Block {
  const tiles: [label: string, count: number, color: TextStyle['color']][] = [
    ['Expected', audit.expectedCount, 'text'],
    ['Found', audit.foundCount, 'success'],
    ['Short', audit.shortCount, 'warning'],
    ['Missing', audit.missingCount, 'danger'],
    ['Unexpected', audit.unexpectedCount, 'info'],
  ];
  return overlayBlocks(
    tiles.flatMap(([label, count, color], index) => {
      const box = getEqualBox(index, tiles.length, 7);
      const textBox = { x: box.x + 10, width: box.width - 20 };
      return [
        createRectangle(box, 46, LIGHT_COLORS.background, 5),
        createText(label, textBox, { color: 'secondaryText' }, 7),
        createText(
          formatInteger(count),
          textBox,
          { font: 'figure', color: count > 0 ? color : 'text' },
          19,
        ),
      ];
    }),
  );
}

function createSummary({ store, audit, locationsById }: Report): Block {
  return stackBlocks([
    overlayBlocks([
      createText(
        store.name,
        { x: 0, width: CONTENT_WIDTH - 120 },
        { font: 'heading', color: 'accent' },
      ),
      createText(
        'Stock audit report',
        { ...FULL_WIDTH, isRightAligned: true },
        { font: 'heading', color: 'secondaryText' },
      ),
    ]),
    createSpacer(5),
    createRectangle(FULL_WIDTH, 1, LIGHT_COLORS.accent),
    createText(audit.name, FULL_WIDTH, { font: 'title' }, 12),
    createSpacer(4),
    createFact('Started', `${formatDateTime(audit.startedAt)} by ${audit.startedByEmail}`),
    createFact('Closed', formatClosing(audit)),
    createFact('Scope', formatScope(audit, locationsById, MAX_SCOPE_NAME_COUNT)),
    createFact(
      'Corrections',
      audit.appliedAt ? `Applied ${formatDateTime(audit.appliedAt)}` : 'Not applied',
    ),
    createSpacer(12),
    createCountTiles(audit),
    createText(
      'Counts are of items. A short item has several pieces, of which only some were found.',
      FULL_WIDTH,
      NOTE_STYLE,
      5,
    ),
  ]);
}

function createSignatures(): Block {
  const createSignatureRow = (role: string) =>
    overlayBlocks(
      [`${role} (name)`, 'Signature', 'Date'].map((label, index, labels) => {
        const box = getEqualBox(index, labels.length, 20);
        return stackBlocks([
          createSpacer(30),
          createRectangle(box, 0.5, LIGHT_COLORS.text),
          createText(label, box, NOTE_STYLE, 3),
        ]);
      }),
    );
  return stackBlocks([
    createText('Signatures', FULL_WIDTH, { font: 'heading' }),
    createSignatureRow('Counted by'),
    createSignatureRow('Approved by'),
  ]);
}

function createDiscrepancySection(report: Report): Section {
  const lines = DISCREPANCY_FILTERS.flatMap(filter =>
    report.sortedLines.filter(LINE_FILTERS[filter]),
  );
  if (lines.length > 0) {
    return createLineTable('Discrepancies', lines, report);
  }
  const heading = createText('No discrepancies', FULL_WIDTH, { font: 'heading' });
  const message = createText('Every item was found as recorded.', FULL_WIDTH, {}, 2);
  return { rows: [stackBlocks([heading, message])] };
}

function listSections(report: Report): Section[] {
  const { store, sortedLines, weights } = report;
  const otherLines = sortedLines.filter(
    line => LINE_FILTERS.found(line) && !LINE_FILTERS.overOrMisplaced(line),
  );
  return [
    { rows: [createSummary(report)] },
    ...(hasWeightOrValue(weights) ? [createWeightTable(weights, store.currencyNote)] : []),
    createDiscrepancySection(report),
    createLocationTable(summarizeLocations(sortedLines)),
    createLineTable('Found as recorded', otherLines, report),
    { rows: [createSignatures()] },
  ];
}

export function buildReportDocument(report: Report): PagedDocument {
  const title = joinDetails(report.store.name, report.audit.name);
  const footerTop = 10;
  const footerTitle = createText(
    title,
    { x: 0, width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH },
    NOTE_STYLE,
    footerTop,
  );
  const bodyHeight = PAGE_HEIGHT - 2 * PAGE_MARGIN - footerTitle.height;
  const pages = paginateSections(listSections(report), bodyHeight);

  function buildPageHtml(pageIndex: number): string {
    const body = overlayBlocks([createSpacer(bodyHeight), stackBlocks(pages[pageIndex]!)]);
    const pageNumber = `Page ${formatFraction(pageIndex + 1, pages.length)}`;
    const footer = overlayBlocks([
      footerTitle,
      createText(pageNumber, { ...FULL_WIDTH, isRightAligned: true }, NOTE_STYLE, footerTop),
    ]);
    return drawPage(stackBlocks([body, footer]));
  }

  return {
    fileName: getReportFileName(report.audit),
    title,
    pageWidthPt: PAGE_WIDTH,
    pageHeightPt: PAGE_HEIGHT,
    css: REPORT_CSS,
    pageCount: pages.length,
    buildPageHtml,
  };
}

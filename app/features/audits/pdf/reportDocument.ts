/** A closed audit as an A4 document: summary, discrepancies, the other lines, signatures. */
import dayjs from 'dayjs';

import type { Audit, AuditLine, Store } from '@app/api/generated';
import type { AuditWeights } from '@app/domain/audits/auditWeights';
import { formatFraction, joinDetails } from '@app/domain/format';
import type { StoreData } from '@app/domain/replica/storeData';
import { createFileNameSegment } from '@app/features/documents/fileNames';
import type { PagedDocument } from '@app/features/documents/sharePagedPdf';
import { LIGHT_COLORS } from '@app/theme/colors';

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
} from './drawing';
import { createSummary } from './reportSummary';
import { createLineTable, createLocationTable, createWeightTable } from './reportTables';
import { paginateSections, type Section } from './tables';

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

function createSignatures(): Block {
  const createSignatureRow = (role: string) =>
    overlayBlocks(
      [`${role} (name)`, 'Signature', 'Date'].map((label, index, labels) => {
        const box = getEqualBox(index, labels.length, 20);
        return stackBlocks([
          createSpacer(25),
          createRectangle(box, 0.5, LIGHT_COLORS.text),
          createText(label, box, NOTE_STYLE, 3),
        ]);
      }),
    );
  return stackBlocks([
    createText('Signatures', FULL_WIDTH, { font: 'heading' }),
    createText('We confirm that this report is a true record of the count.', FULL_WIDTH, {}, 2),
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
  const hasTotals = weights.total.expectedMg > 0 || weights.total.expectedValueThousandths > 0;
  return [
    { rows: [createSummary(report)] },
    ...(hasTotals ? [createWeightTable(weights, store.currencyNote)] : []),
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

/** The top of the report's first page: who counted what and when, and the counts. */
import dayjs from 'dayjs';

import type { Audit, AuditLine } from '@app/api/generated';
import { getMissingQuantity } from '@app/domain/audits/auditWeights';
import { hasLateEntry } from '@app/domain/audits/counting';
import { formatCount, formatDateTime, formatInteger } from '@app/domain/format';
import { LIGHT_COLORS } from '@app/theme/colors';

import { formatScope } from '../auditText';
import { LINE_FILTERS } from '../lineLists';
import {
  type Block,
  CONTENT_WIDTH,
  createRectangle,
  createSpacer,
  createText,
  FULL_WIDTH,
  getEqualBox,
  NOTE_STYLE,
  overlayBlocks,
  stackBlocks,
  type TextStyle,
} from './drawing';
import type { Report } from './reportDocument';

const MAX_SCOPE_NAME_COUNT = 12;
const FACT_LABEL_WIDTH = 62;

/** `31 Dec 2026, 18:20 (UTC+01:00)` */
function formatZonedDateTime(timestamp: string): string {
  return `${formatDateTime(timestamp)} (UTC${dayjs(timestamp).format('Z')})`;
}

function listCounterEmails(lines: readonly AuditLine[]): string[] {
  const emails = new Set<string>();
  for (const line of lines) {
    for (const entry of line.entries) {
      if (!entry.isLate) {
        emails.add(entry.userEmail);
      }
    }
  }
  return [...emails].sort();
}

/** Explains the counts, and why some of the missing and short lines may be no loss. */
function getCountsFootnote(lines: readonly AuditLine[]): string {
  const unfoundLines = lines.filter(LINE_FILTERS.missing);
  const soldCount = unfoundLines.filter(line => getMissingQuantity(line) === 0).length;
  const lateCount = unfoundLines.filter(hasLateEntry).length;
  const formatSubject = (count: number) =>
    formatCount(count, 'missing or short item was', 'missing or short items were');
  return [
    'Counts are of items. A short item has several pieces, of which only some were found.',
    soldCount > 0 && `${formatSubject(soldCount)} sold or removed during the audit.`,
    lateCount > 0 && `${formatSubject(lateCount)} scanned after closing.`,
  ]
    .filter(Boolean)
    .join(' ');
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

export function createSummary({ store, audit, locationsById, sortedLines }: Report): Block {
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
    createText(audit.name, FULL_WIDTH, { font: 'title' }, 10),
    createSpacer(4),
    createFact('Started', `${formatZonedDateTime(audit.startedAt)} by ${audit.startedByEmail}`),
    createFact('Closed', `${formatZonedDateTime(audit.closedAt!)} by ${audit.closedByEmail}`),
    createFact('Scope', formatScope(audit, locationsById, MAX_SCOPE_NAME_COUNT)),
    createFact('Counted by', listCounterEmails(sortedLines).join(', ') || 'Nobody'),
    createFact(
      'Corrections',
      audit.appliedAt ? `Applied ${formatZonedDateTime(audit.appliedAt)}` : 'Not applied',
    ),
    createSpacer(8),
    createCountTiles(audit),
    createText(getCountsFootnote(sortedLines), FULL_WIDTH, NOTE_STYLE, 5),
  ]);
}

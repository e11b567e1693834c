export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** How labels are arranged on a page. On a roll, each label is a page. */
export interface PageLayout {
  width: number;
  height: number;
  columnCount: number;
  rowCount: number;
  marginLeft: number;
  marginTop: number;
  columnPitch: number;
  rowPitch: number;
}

/** Every length is in millimetres, from the label's top left corner. */
export interface LabelFormat {
  name: string;
  description: string;
  width: number;
  height: number;
  /** The die cut, as an SVG path. It is shown on screen and never printed. */
  outline: string;
  textPanel: Box;
  symbolPanel: Box;
  fontSize: number;
  /** The narrowest Code 128 bar that this format's kind of printer keeps readable. */
  minBarWidth: number;
  page: PageLayout;
}

export const LABEL_FORMAT_IDS = ['dumbbell', 'ratTail', 'sheet'] as const;
export type LabelFormatId = (typeof LABEL_FORMAT_IDS)[number];

export const MM_PER_INCH = 25.4;

// One dot at 203 dpi, and two at 300 dpi.
const THERMAL_MIN_BAR_WIDTH = 0.125;

function createRollLayout(width: number, height: number): PageLayout {
  const grid = { columnCount: 1, rowCount: 1, columnPitch: width, rowPitch: height };
  return { width, height, marginLeft: 0, marginTop: 0, ...grid };
}

export const LABEL_FORMATS: Record<LabelFormatId, LabelFormat> = {
  dumbbell: {
    name: 'Dumbbell',
    description: '54 × 11 mm, on a roll',
    width: 54,
    height: 11,
    outline:
      'M1.5 0h16q1.5 0 1.5 1.5v1q0 1.5 1.5 1.5h13q1.5 0 1.5-1.5v-1q0-1.5 1.5-1.5h16q1.5 0 1.5 1.5' +
      'v8q0 1.5-1.5 1.5h-16q-1.5 0-1.5-1.5v-1q0-1.5-1.5-1.5h-13q-1.5 0-1.5 1.5v1q0 1.5-1.5 1.5' +
      'h-16q-1.5 0-1.5-1.5v-8q0-1.5 1.5-1.5z',
    textPanel: { x: 0, y: 0, width: 19, height: 11 },
    symbolPanel: { x: 35, y: 0, width: 19, height: 11 },
    fontSize: 2.2,
    minBarWidth: THERMAL_MIN_BAR_WIDTH,
    page: createRollLayout(54, 11),
  },
  ratTail: {
    name: 'Rat-tail',
    description: '90 × 13 mm, on a roll',
    width: 90,
    height: 13,
    outline:
      'M1.5 0h41q1.5 0 1.5 1.5v2q0 1.5 1.5 1.5h43q1.5 0 1.5 1.5t-1.5 1.5h-43q-1.5 0-1.5 1.5v2' +
      'q0 1.5-1.5 1.5h-41q-1.5 0-1.5-1.5v-10q0-1.5 1.5-1.5zM22 0v13',
    textPanel: { x: 0, y: 0, width: 22, height: 13 },
    symbolPanel: { x: 22, y: 0, width: 22, height: 13 },
    fontSize: 2.6,
    minBarWidth: THERMAL_MIN_BAR_WIDTH,
    page: createRollLayout(90, 13),
  },
  sheet: {
    name: 'A4 sheet',
    description: '65 labels of 38.1 × 21.2 mm',
    width: 38.1,
    height: 21.2,
    outline: 'M2 0h34.1q2 0 2 2v17.2q0 2-2 2h-34.1q-2 0-2-2v-17.2q0-2 2-2z',
    // An office printer can feed a sheet 1 mm off, so the panels keep clear of the edges.
    textPanel: { x: 1, y: 0.6, width: 36.1, height: 11 },
    symbolPanel: { x: 1, y: 10.8, width: 36.1, height: 9.9 },
    fontSize: 2.6,
    // Ink spreads on paper.
    minBarWidth: 0.165,
    // The grid of Avery L7651 and its equivalents.
    page: {
      width: 210,
      height: 297,
      columnCount: 5,
      rowCount: 13,
      marginLeft: 4.67,
      marginTop: 10.7,
      columnPitch: 40.64,
      rowPitch: 21.2,
    },
  },
};

export function countLabelsPerPage({ page }: LabelFormat): number {
  return page.columnCount * page.rowCount;
}

/** Returns the top left corner of the label at `position`, which counts along each row from 0. */
export function getLabelOrigin({ page }: LabelFormat, position: number): [x: number, y: number] {
  return [
    page.marginLeft + (position % page.columnCount) * page.columnPitch,
    page.marginTop + Math.floor(position / page.columnCount) * page.rowPitch,
  ];
}

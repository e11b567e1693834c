/** Breaks text into lines without knowing the phone's font, from generous character widths. */

// In em. They are about 10% above Roboto's and Helvetica Neue's, which also covers bold.
const ASCII_WIDTHS: [characters: RegExp, width: number][] = [
  [/[ijl.,:;'|!I ]/, 0.31],
  [/[ftr()[\]/\\-]/, 0.42],
  [/[mwMW@%]/, 1],
  [/[A-Z&]/, 0.78],
];
const DEFAULT_ASCII_WIDTH = 0.62;

const SCRIPT_WIDTHS: [endCodeUnit: number, width: number][] = [
  // The no-break space
  [0x00a1, 0.31],
  // Accented Latin, Greek, Cyrillic, Hebrew, Arabic
  [0x0900, 0.8],
  // Indic and South-East Asian scripts
  [0x1e00, 1.05],
  // Vietnamese, punctuation, currency signs
  [0x2100, 0.8],
  // Symbols
  [0x2e80, 1.3],
];
// CJK, and each half of a surrogate pair
const DEFAULT_SCRIPT_WIDTH = 1.05;

const WIDTHS_BY_ASCII_CODE = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  return ASCII_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_ASCII_WIDTH;
});

// A letter stays with its vowel signs and accents.
const CLUSTERS = /\P{M}\p{M}{0,3}|\p{M}/gu;

function estimateWidthEm(text: string): number {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    width += WIDTHS_BY_ASCII_CODE[code] ?? getScriptWidth(code);
  }
  return width;
}

function getScriptWidth(code: number): number {
  return SCRIPT_WIDTHS.find(([end]) => code < end)?.[1] ?? DEFAULT_SCRIPT_WIDTH;
}

function fillLines(segments: string[], separator: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  for (const segment of segments) {
    const extendedLine = `${lines.at(-1)}${separator}${segment}`;
    if (lines.length > 0 && estimateWidthEm(extendedLine) <= maxWidthEm) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(segment);
    }
  }
  return lines;
}

/** Breaks at spaces, and inside a word only if the word is wider than `maxWidthEm`. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  if (estimateWidthEm(text) <= maxWidthEm) {
    return [text];
  }
  const segments = text
    .split(/\s+/)
    .flatMap(word =>
      estimateWidthEm(word) <= maxWidthEm
        ? word
        : fillLines(word.match(CLUSTERS) ?? [], '', maxWidthEm),
    );
  return fillLines(segments, ' ', maxWidthEm);
}

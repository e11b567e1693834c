/** Phrases that give a weight, a stone weight or a price: `18-22g`, `0.50 ct`, `under 1500`. */
import { fromThousandths, toThousandths } from '../decimals';
import { formatPrice } from '../format';
import {
  type Criterion,
  definePhraseRule,
  FULL_MATCH,
  NO_MATCH,
  type PhraseRule,
  type RankEntry,
} from './criteria';
import { memoizeByText } from './words';

/** Both bounds are inclusive: a budget of 1,500 buys a piece priced at 1,500. */
type Bounds = [min: number, max: number];

interface Measure {
  /** Patterns for an amount: with its unit optional, as a bound, and alone. */
  patterns: { rangeStart: string; bound: string; standalone: string };
  parseAmount(text: string): number;
  formatAmounts(amounts: number[], currencyNote: string): string;
  createRanker(bounds: Bounds): RankEntry;
}

const NUMBER = '(?:\\d+(?:[.,]\\d+)?|\\.\\d+)';
const GRAM_UNIT = ' ?(?:g|gr|gms?|grams?|grammes?)';
const CARAT_UNIT = ' ?(?:ct[sw]?|carats?)';
const PRICE_NUMBER = '\\d+(?:[.,]\\d+)*(?:k| ?lakhs?)?';
const CURRENCY_PREFIX = '(?:[$£€¥₹]|rs\\.?) ?';
const CURRENCY_SUFFIX =
  ' ?(?:[$£€¥₹]|aed|aud|cad|chf|eur|gbp|inr|sar|usd|(?:dirham|dollar|euro|pound|rupee)s?)';
const PRICE = `(?:${CURRENCY_PREFIX})?${PRICE_NUMBER}(?:${CURRENCY_SUFFIX})?`;

// A customer who asks for about 10 g is shown 8 to 12 g.
const APPROXIMATION_TOLERANCE = 0.2;

const COMPARISONS: { label: string; pattern: string; getBounds(amount: number): Bounds }[] = [
  {
    label: 'Under',
    pattern: 'under|below|less than|up ?to|at most|max|<=?',
    getBounds: amount => [0, amount],
  },
  {
    label: 'Over',
    pattern: 'over|above|more than|at least|from|min|>=?',
    getBounds: amount => [amount, Infinity],
  },
  {
    label: 'About',
    pattern: 'about|around|roughly|approx(?:imately|\\.)?|~',
    getBounds: amount => [
      amount * (1 - APPROXIMATION_TOLERANCE),
      amount * (1 + APPROXIMATION_TOLERANCE),
    ],
  },
];

const parseDecimal = (text: string): number => parseFloat(text.replace(',', '.'));

/** `1,500`, `1.500`, `1.5k` and `€1500` are all 1500; `1,50,000` and `1.5 lakh` are 150000. */
function parsePrice(text: string): number {
  const digits = text.replace(/^\D+/, '').replace(/[.,](?=\d{3}(?!\d)|\d{2},)/g, '');
  if (/lakh/i.test(digits)) {
    return Math.round(parseDecimal(digits) * 100_000);
  }
  return parseDecimal(digits) * (/\dk/i.test(digits) ? 1000 : 1);
}

/** Creates a function that lists the amounts in `unitPattern` that a text mentions. */
function createAmountReader(unitPattern: string): (text: string) => number[] {
  const pattern = new RegExp(`${NUMBER}(?=${unitPattern}\\b)`, 'gi');
  return memoizeByText(text => text.match(pattern)?.map(parseDecimal) ?? []);
}

const readGrams = createAmountReader(GRAM_UNIT);
// The amount in "18ct white gold" is a karat.
const readCarats = createAmountReader(`${CARAT_UNIT}(?! (?:yellow |white |rose )?gold)`);

function rankAmounts(amounts: number[], min: number, max: number): number {
  for (const amount of amounts) {
    if (amount >= min && amount <= max) {
      return FULL_MATCH;
    }
  }
  return NO_MATCH;
}

function createUnitPatterns(unit: string): Measure['patterns'] {
  return { rangeStart: `${NUMBER}(?:${unit})?`, bound: NUMBER + unit, standalone: NUMBER + unit };
}

const WEIGHT_MEASURE: Measure = {
  patterns: createUnitPatterns(GRAM_UNIT),
  parseAmount: parseDecimal,
  formatAmounts: amounts => `${amounts.join('–')} g`,
  createRanker([min, max]) {
    return ({ item }) => {
      const weight = item.grossWeightG ?? item.netWeightG;
      if (weight === null) {
        return rankAmounts(readGrams(item.name), min, max);
      }
      return weight >= min && weight <= max ? FULL_MATCH : NO_MATCH;
    };
  },
};

const STONE_WEIGHT_MEASURE: Measure = {
  patterns: createUnitPatterns(CARAT_UNIT),
  parseAmount: parseDecimal,
  formatAmounts: amounts => `${amounts.join('–')} ct`,
  createRanker([min, max]) {
    return ({ item }) => rankAmounts(readCarats(item.stoneDetails || item.name), min, max);
  },
};

const PRICE_MEASURE: Measure = {
  patterns: {
    rangeStart: PRICE,
    bound: PRICE,
    standalone: `${CURRENCY_PREFIX}${PRICE_NUMBER}|${PRICE_NUMBER}${CURRENCY_SUFFIX}`,
  },
  parseAmount: parsePrice,
  formatAmounts: (amounts, currencyNote) =>
    amounts.map(amount => formatPrice(amount, currencyNote)).join(' – '),
  createRanker([min, max]) {
    return ({ item: { price } }) =>
      price !== null && price >= min && price <= max ? FULL_MATCH : NO_MATCH;
  },
};

// In floating point 3 * 0.8 is above 2.4, which would exclude a piece on the bound.
function roundBounds([min, max]: Bounds): Bounds {
  return [fromThousandths(toThousandths(min)), fromThousandths(toThousandths(max))];
}

/** An amount alone matches what rounds to it: `10g` is 9.5 to 10.499 g, and `3.420g` is exact. */
function createStandaloneCriterion(measure: Measure, text: string, currencyNote = ''): Criterion {
  const amount = measure.parseAmount(text);
  const decimalCount = /[.,](\d+)/.exec(text)?.[1]?.length ?? 0;
  // A one-carat stone is not a half-carat one.
  const minDecimalCount = measure === STONE_WEIGHT_MEASURE ? 1 : 0;
  const tolerance = Math.floor(500 / 10 ** Math.max(decimalCount, minDecimalCount));
  return {
    label: measure.formatAmounts([amount], currencyNote),
    rankEntry: measure.createRanker([
      fromThousandths(toThousandths(amount) - tolerance),
      fromThousandths(toThousandths(amount) + Math.max(tolerance - 1, 0)),
    ]),
  };
}

export function createStoneWeightCriterion(text: string): Criterion {
  return createStandaloneCriterion(STONE_WEIGHT_MEASURE, text);
}

function createMeasureRules(measure: Measure): PhraseRule[] {
  const { rangeStart, bound, standalone } = measure.patterns;
  const rangeRule = definePhraseRule(
    `(?:between |from )?(${rangeStart})(?: ?[-–] ?| to | and )(${bound})`,
    ([, ...texts], currencyNote) => {
      const amounts = texts.map(measure.parseAmount);
      const bounds: Bounds = [Math.min(...amounts), Math.max(...amounts)];
      return {
        label: measure.formatAmounts(bounds, currencyNote),
        rankEntry: measure.createRanker(bounds),
      };
    },
  );
  const comparisonRules = COMPARISONS.map(({ label, pattern, getBounds }) =>
    definePhraseRule(`(?:${pattern}) *(${bound})`, ([, text], currencyNote) => {
      const amount = measure.parseAmount(text!);
      return {
        label: `${label} ${measure.formatAmounts([amount], currencyNote)}`,
        rankEntry: measure.createRanker(roundBounds(getBounds(amount))),
      };
    }),
  );
  const standaloneRule = definePhraseRule(standalone, ([text], currencyNote) =>
    createStandaloneCriterion(measure, text!, currencyNote),
  );
  return [rangeRule, ...comparisonRules, standaloneRule];
}

// The price is last because it needs no unit, and so would take the number of `under 10 g`.
export const AMOUNT_RULES = [WEIGHT_MEASURE, STONE_WEIGHT_MEASURE, PRICE_MEASURE].flatMap(
  createMeasureRules,
);

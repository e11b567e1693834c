import fc from 'fast-check';

import { buildItem } from '@dev/testing/factories';

import { findRecordByTag, isTagPrefix } from '../items/tagIndex';
import { createBuckets } from '../replica/buckets';
import { ReaderInputParser } from './ReaderInputParser';

const ENTER = '⏎';
const CONFIRMATION_MS = 32;

/** Models a native text field, whose events queue up while the JS thread stalls. */
class NativeField {
  text = '';
  tags: string[] = [];
  slowInput = '';
  private eventCount = 0;
  private deliveredEventCount = 0;
  private events = [];
  private isStalled = false;
  private readonly isCoalescing: boolean;
  readonly parser: ReaderInputParser;

  constructor({ registeredTags = [] as string[], isCoalescing = false } = {}) {
    const items = createBuckets(registeredTags.map(barcodeId => buildItem({ barcodeId })));
    this.isCoalescing = isCoalescing;
    this.parser = new ReaderInputParser(
      {
        isRegisteredTag: tag => Boolean(findRecordByTag(items, tag)),
        isTagPrefix: text => isTagPrefix(items, text),
      },
      {
        onTag: tag => this.tags.push(tag),
        onSlowInput: text => (this.slowInput = text),
        onClearRequest: () => {
          if (this.deliveredEventCount === this.eventCount) {
            this.text = '';
          }
        },
      },
    );
  }

  typeKeys(keys: string, keyIntervalMs = 1) {
    for (const key of keys) {
      this.advanceTime(keyIntervalMs);
      const isSubmit = key === ENTER;
      if (!isSubmit) {
        this.text = key === '\b' ? this.text.slice(0, -1) : this.text + key;
        this.eventCount += 1;
      }
      if (this.isCoalescing && !isSubmit && this.events.at(-1)?.isSubmit === false) {
        this.events.pop();
      }
      const { text, eventCount } = this;
      this.events.push({ isSubmit, text, eventCount, timestampMs: Date.now() });
      if (!this.isStalled) {
        this.deliverEvents();
      }
    }
  }

  advanceTime(durationMs: number) {
    if (this.isStalled) {
      jest.setSystemTime(Date.now() + durationMs);
    } else {
      jest.advanceTimersByTime(durationMs);
    }
  }

  /** Afterwards the pending timer fires before the queued events, which is the worse order. */
  runStalled(action: () => void) {
    this.isStalled = true;
    action();
    this.isStalled = false;
    const stallEndMs = Date.now();
    jest.runOnlyPendingTimers();
    jest.setSystemTime(stallEndMs);
    this.deliverEvents();
  }

  private deliverEvents() {
    for (const { isSubmit, text, eventCount, timestampMs } of this.events.splice(0)) {
      this.parser.handleText(text, timestampMs);
      this.deliveredEventCount = eventCount;
      if (isSubmit) {
        this.parser.handleTerminator();
      }
    }
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['Enter', ENTER],
  ['a doubled Enter', ENTER + ENTER],
  ['CR', '\r'],
  ['LF', '\n'],
  ['CRLF', '\r\n'],
  ['Tab', '\t'],
])('ends each tag once on %s', (_name, terminator) => {
  const field = new NativeField();

  field.typeKeys(`R100${terminator}R101${terminator}`);
  field.advanceTime(1000);

  expect(field.tags).toEqual(['R100', 'R101']);
});

it.each([
  [' r100 ', 'R100'],
  ['\x02r100\u00a0', 'R100'],
  [']C1B100', 'B100'],
  ['0050000463916', '050000463916'],
  ['003001', '003001'],
])('normalises %j to %s', (input, expectedTag) => {
  const field = new NativeField();

  field.typeKeys(input + ENTER);

  expect(field.tags).toEqual([expectedTag]);
});

it.each([
  ['R999', [], 100],
  ['7', ['7'], 100],
  ['24A1081', ['24A108', '24A1081'], 100],
  ['24A108', ['24A108', '24A1081'], 500],
])('ends %s among the tags %j after %d ms', (tag, registeredTags, timeoutMs) => {
  const field = new NativeField({ registeredTags });
  field.typeKeys(tag);

  field.advanceTime(timeoutMs - 1);
  const tagsBeforeTimeout = [...field.tags];
  field.advanceTime(1 + CONFIRMATION_MS);

  expect([tagsBeforeTimeout, field.tags]).toEqual([[], [tag]]);
});

it('reads only the longer tag when the reader pauses after a registered prefix', () => {
  const field = new NativeField({ registeredTags: ['24A108', '24A1081'] });

  field.typeKeys('24A108');
  field.advanceTime(150);
  field.typeKeys(`1${ENTER}`);

  expect(field.tags).toEqual(['24A1081']);
});

it('holds input that pauses before its third character', () => {
  const field = new NativeField();

  field.typeKeys('r999', 200);
  field.advanceTime(5000);

  expect(field).toMatchObject({ tags: [], slowInput: 'R999' });
});

it('ends slow input on Enter, with its corrections', () => {
  const field = new NativeField();

  field.typeKeys(`r98\b99${ENTER}`, 200);

  expect(field).toMatchObject({ tags: ['R999'], slowInput: '' });
});

it('does not repeat a consumed tag after a backspace', () => {
  const field = new NativeField();

  field.typeKeys(`R100${ENTER}\bR101${ENTER}`);

  expect(field.tags).toEqual(['R100', 'R101']);
});

it('does not end a tag when a stall delays the confirmation timer', () => {
  const field = new NativeField({ isCoalescing: true });
  field.typeKeys('E280117');

  field.runStalled(() => {
    field.typeKeys('0000', 40);
    jest.runOnlyPendingTimers();
    field.typeKeys(`020F${ENTER}`, 40);
  });

  expect(field.tags).toEqual(['E2801170000020F']);
});

it('clears the field once more than 256 characters are consumed', () => {
  const field = new NativeField();

  field.typeKeys(`E28011700000020F${ENTER}`.repeat(18));

  expect(field.text).toBe('E28011700000020F');
  expect(field.tags).toEqual(new Array(18).fill('E28011700000020F'));
});

describe('in a burst with stalls of the JS thread', () => {
  const burst = fc.array(fc.stringMatching(/^E28[0-9A-F]{1,21}$/), {
    minLength: 50,
    maxLength: 50,
  });
  const chunkLengths = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 });

  /** Stalls the JS thread during every second chunk of `keys`. */
  function typeWithStalls(field: NativeField, keys: string, lengths: number[], typeKey) {
    for (let start = 0, index = 0; start < keys.length; index += 1) {
      const chunk = [...keys.slice(start, start + lengths[index % lengths.length])];
      start += chunk.length;
      if (index % 2 === 1) {
        field.runStalled(() => chunk.forEach(typeKey));
      } else {
        chunk.forEach(typeKey);
      }
    }
    field.advanceTime(1000);
  }

  it('neither loses nor merges terminated tags', () => {
    const reader = fc.record({
      terminator: fc.constantFrom(ENTER, ENTER + ENTER, '\r\n', '\t'),
      keyIntervalMs: fc.integer({ min: 0, max: 15 }),
      isCoalescing: fc.boolean(),
    });
    const property = fc.property(burst, chunkLengths, reader, (tags, lengths, options) => {
      const field = new NativeField(options);
      const keys = tags.map(tag => tag + options.terminator).join('');

      typeWithStalls(field, keys, lengths, key => field.typeKeys(key, options.keyIntervalMs));

      expect(field.tags).toEqual(tags);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('separates unterminated tags by their timestamps, unless events coalesce', () => {
    const property = fc.property(burst, chunkLengths, (tags, lengths) => {
      const field = new NativeField();

      typeWithStalls(field, tags.join(' '), lengths, key =>
        key === ' ' ? field.advanceTime(110) : field.typeKeys(key),
      );

      expect(field.tags).toEqual(tags);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

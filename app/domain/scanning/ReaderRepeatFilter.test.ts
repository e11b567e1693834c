import { ReaderRepeatFilter } from './ReaderRepeatFilter';

function buildRead(timestampMs: number, tag = 'R100') {
  return { source: 'reader', tag, timestampMs } as const;
}

it.each([
  ['repeats for longer than 1 s', [0, 600, 1200, 1800], [false, true, true, true]],
  ['is absent for 999 ms', [0, 999], [false, true]],
  ['is absent for 1 s', [0, 50, 1050], [false, true, false]],
])('detects the repeats of a tag that %s', (_name, timestamps, expectedRepeats) => {
  const filter = new ReaderRepeatFilter();

  const repeats = timestamps.map(timestampMs => filter.detectRepeat(buildRead(timestampMs)));

  expect(repeats).toEqual(expectedRepeats);
});

it.each([
  ['another tag', buildRead(20, 'R101')],
  ['the camera', { source: 'camera', tag: 'R100' }],
  ['a typed tag', { source: 'typed', tag: 'R100' }],
] as const)('detects no repeat for %s', (_name, scan) => {
  const filter = new ReaderRepeatFilter();

  filter.detectRepeat(buildRead(0));

  expect(filter.detectRepeat(scan)).toBe(false);
});

it('detects no repeat after a reset', () => {
  const filter = new ReaderRepeatFilter();
  filter.detectRepeat(buildRead(0));

  filter.resetTag('R100');

  expect(filter.detectRepeat(buildRead(20))).toBe(false);
});

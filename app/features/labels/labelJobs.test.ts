import { splitIntoBatches } from './labelJobs';

it.each([
  [0, 1, 0, []],
  [3, 1, 7, [{ start: 0, end: 3, startPosition: 0 }]],
  [3, 65, 7, [{ start: 0, end: 3, startPosition: 7 }]],
  [
    5001,
    1,
    0,
    [
      { start: 0, end: 5000, startPosition: 0 },
      { start: 5000, end: 5001, startPosition: 0 },
    ],
  ],
  [
    5000,
    65,
    10,
    [
      { start: 0, end: 4930, startPosition: 10 },
      { start: 4930, end: 5000, startPosition: 0 },
    ],
  ],
])(
  'splits %i labels, %i a page, from position %i',
  (labelCount, labelsPerPage, position, expectedBatches) => {
    expect(splitIntoBatches(labelCount, labelsPerPage, position)).toEqual(expectedBatches);
  },
);

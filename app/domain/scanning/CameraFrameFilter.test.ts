import { CameraFrameFilter } from './CameraFrameFilter';

let filter: CameraFrameFilter;
let stopTimer: () => void;

/** Each word of `frames` is one frame: its values joined by `+`, or `-` for none. */
function filterFrames(frames: string) {
  return frames
    .trim()
    .split(' ')
    .flatMap(frame => {
      jest.advanceTimersByTime(33);
      return filter.filterFrame(frame === '-' ? [] : frame.split('+'));
    });
}

beforeEach(() => {
  jest.useFakeTimers();
  filter = new CameraFrameFilter();
  stopTimer = filter.startTimer();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['two frames', 'A A', []],
  ['three frames', 'A A A', ['A']],
  ['one label in 30 frames', 'A '.repeat(30), ['A']],
  ['a misread among good frames', 'A A X A A', ['A']],
  ['a misread that recurs rarely', 'A A A A X '.repeat(6), ['A']],
  ['a label that drops out briefly', `A A A ${'- '.repeat(12)}A A A`, ['A']],
  ['a label that leaves and returns', `A A A ${'- '.repeat(25)}A A A`, ['A', 'A']],
  ['two labels in each frame', 'A+B A+B A+B', ['A', 'B']],
  ['two labels in alternate frames', 'A B A B A B', ['A', 'B']],
  ['three equal values in one frame', 'A+A+A', []],
  ['both forms of a UPC-A', '050000463916 0050000463916 050000463916', ['050000463916']],
])('filters %s', (_name, frames, expectedTags) => {
  expect(filterFrames(frames)).toEqual(expectedTags);
});

it('detects an absence when the camera skips empty frames', () => {
  filterFrames('A A A');

  jest.advanceTimersByTime(700);

  expect(filterFrames('A A A')).toEqual(['A']);
});

it('does not take a stall of the JS thread for an absence', () => {
  filterFrames('A A A');

  jest.setSystemTime(Date.now() + 5000);
  jest.runOnlyPendingTimers();

  expect(filterFrames('A A A')).toEqual([]);
});

it('does not report a label again that stays in view while the camera restarts', () => {
  filterFrames('A A A');

  stopTimer();
  jest.advanceTimersByTime(60_000);
  filter.startTimer();
  jest.advanceTimersByTime(1000);

  expect(filterFrames('A A A')).toEqual([]);
});

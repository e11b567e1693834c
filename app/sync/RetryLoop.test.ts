import { AppState } from 'react-native';

import { RetryLoop } from './RetryLoop';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

async function listStartTimes(durationMs, runTask) {
  const startTimesMs = [];
  const loop = new RetryLoop(() => {
    startTimesMs.push(jest.now());
    return runTask(loop, startTimesMs.length);
  });
  loop.requestRun();
  await jest.advanceTimersByTimeAsync(durationMs);
  loop.stop();
  await jest.runAllTimersAsync();
  return startTimesMs;
}

it.each([
  ['active', [0, 500, 1500, 3500, 6500, 9500]],
  ['background', [0, 500, 1500, 3500, 7500]],
])('backs off after failures while the app is %s', async (appState, expectedTimesMs) => {
  AppState.currentState = appState;

  const startTimesMs = await listStartTimes(10_000, () => Promise.reject(new Error('Offline')));

  expect(startTimesMs).toEqual(expectedTimesMs);
});

it('runs once a minute while nothing wakes it', async () => {
  expect(await listStartTimes(130_000, async () => undefined)).toEqual([0, 60_000, 120_000]);
});

it('runs once more for all the requests made during a run', async () => {
  const startTimesMs = await listStartTimes(1000, (loop, runCount) => {
    if (runCount === 1) {
      loop.requestRun();
      loop.requestRun();
    }
    return new Promise(resolve => setTimeout(resolve, 100));
  });

  expect(startTimesMs).toEqual([0, 100]);
});

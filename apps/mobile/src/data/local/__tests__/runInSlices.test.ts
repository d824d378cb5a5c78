import { runInSlices } from '../runInSlices';

/** Ten steps that each take 1 ms on the mocked clock. */
function createSteps() {
  const progress = { stepCount: 0 };
  jest.spyOn(performance, 'now').mockImplementation(() => progress.stepCount);
  function* generateSteps() {
    while (progress.stepCount < 10) {
      progress.stepCount += 1;
      yield;
    }
    return 'result';
  }
  return { steps: generateSteps(), progress };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('yields to the event loop after sliceMs', () => {
  const { steps, progress } = createSteps();

  void runInSlices(steps, { sliceMs: 3 });

  expect(progress.stepCount).toBe(3);
});

it("resolves with the generator's return value", async () => {
  const result = runInSlices(createSteps().steps);

  await jest.runAllTimersAsync();

  await expect(result).resolves.toBe('result');
});

it('runs no step after the signal is aborted', async () => {
  const { steps, progress } = createSteps();
  const abortController = new AbortController();
  const result = runInSlices(steps, { sliceMs: 3, signal: abortController.signal });

  abortController.abort();

  await Promise.all([expect(result).rejects.toThrow('aborted'), jest.runAllTimersAsync()]);
  expect(progress.stepCount).toBe(3);
});

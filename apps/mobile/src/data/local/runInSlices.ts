/** Leaves most of a 16 ms frame for a jump that lands during the slice. */
const DEFAULT_SLICE_MS = 4;

type SliceOptions = {
  sliceMs?: number;
  /** Once it is aborted, no further step runs and the promise rejects. */
  signal?: AbortSignal;
};

export function waitForNextTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs `steps` to completion, and yields to the event loop after every `sliceMs` of work. */
export async function runInSlices<T>(
  steps: Iterator<unknown, T>,
  { sliceMs = DEFAULT_SLICE_MS, signal }: SliceOptions = {},
): Promise<T> {
  let deadlineMs = performance.now() + sliceMs;
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() >= deadlineMs) {
      await waitForNextTask();
      deadlineMs = performance.now() + sliceMs;
    }
  }
  throw new Error('runInSlices was aborted by its signal');
}

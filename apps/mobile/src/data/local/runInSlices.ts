/** Leaves most of a 16 ms frame for a jump that lands during the slice. */
const DEFAULT_SLICE_MS = 4;

/**
 * For work that a screen is waiting for. A pause between slices can last a frame, so default slices
 * would mostly wait.
 */
export const LONG_SLICE_MS = 45;

type SliceOptions = {
  sliceMs?: number;
  /** Once it is aborted, no further step runs and the promise rejects. */
  signal?: AbortSignal;
  /** No step runs while it returns true. */
  isPaused?: () => boolean;
};

export function waitForNextTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs `steps` to completion, and yields to the event loop after every `sliceMs` of work. */
export async function runInSlices<T>(
  steps: Iterator<unknown, T>,
  { sliceMs = DEFAULT_SLICE_MS, signal, isPaused }: SliceOptions = {},
): Promise<T> {
  let deadlineMs = performance.now() + sliceMs;
  while (!signal?.aborted) {
    const step = isPaused?.() ? undefined : steps.next();
    if (step?.done) return step.value;
    if (!step || performance.now() >= deadlineMs) {
      await waitForNextTask();
      deadlineMs = performance.now() + sliceMs;
    }
  }
  throw new Error('runInSlices was aborted by its signal');
}

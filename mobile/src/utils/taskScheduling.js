const BASE_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 60_000;
// Shorter than a frame.
const TIME_SLICE_MS = 10;

const cleanupsBySignal = new WeakMap();

/** Registers cleanup for signal. All cleanups share one listener, because Node warns above ten. */
export function runOnAbort(signal, cleanup) {
  if (!cleanupsBySignal.has(signal)) {
    const cleanups = [];
    cleanupsBySignal.set(signal, cleanups);
    signal.addEventListener('abort', () => cleanups.forEach((runCleanup) => runCleanup()));
  }
  cleanupsBySignal.get(signal).push(cleanup);
}

/** Returns a capped exponential delay, reduced by a random jitter of up to 50%. */
export function computeRetryDelayMs(failureCount) {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

/** Creates a timer that calls onRetry after a delay that grows until reset() is called. */
export function createRetryTimer(onRetry, signal) {
  let failureCount = 0;
  let timeoutId = null;

  function reset() {
    clearTimeout(timeoutId);
    timeoutId = null;
    failureCount = 0;
  }

  function scheduleRetry() {
    if (timeoutId !== null || signal.aborted) return;
    timeoutId = setTimeout(() => {
      timeoutId = null;
      onRetry();
    }, computeRetryDelayMs(failureCount));
    failureCount += 1;
  }

  function retryNow() {
    reset();
    onRetry();
  }

  runOnAbort(signal, reset);
  return { scheduleRetry, retryNow, reset, isWaiting: () => timeoutId !== null };
}

/** Maps items, and lets other tasks run after every TIME_SLICE_MS of work. */
export async function mapInTimeSlices(items, mapItem) {
  const results = [];
  let sliceStartMs = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    results.push(mapItem(item));
  }
  return results;
}

/** Returns runExclusive(task), which starts each task after the previous one has settled. */
export function createMutex() {
  let previousRun = Promise.resolve();
  return function runExclusive(task) {
    const run = previousRun.then(() => task());
    previousRun = Promise.allSettled([run]);
    return run;
  };
}

/**
 * Wraps task so that runs never overlap and all calls made during a run share the next one.
 * A call settles with a run that started after the call.
 */
export function coalesceCalls(task) {
  const runExclusive = createMutex();
  let queuedRun = null;
  return function requestRun() {
    queuedRun ??= runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}

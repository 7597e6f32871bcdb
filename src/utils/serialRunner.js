/**
 * Wraps an async function so that it never runs concurrently with itself. Calls made before the
 * next run starts share that run, and resolve with its result.
 */
export function createSerialRunner(run) {
  let lastRun = Promise.resolve();
  let nextRun = null;

  function startRun() {
    nextRun = null;
    return run();
  }

  return function requestRun() {
    if (!nextRun) {
      nextRun = lastRun.then(startRun, startRun);
      lastRun = nextRun;
    }
    return nextRun;
  };
}

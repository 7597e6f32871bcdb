import { advanceExaminations } from '../store/tasks/examinationThunks';

const TICK_INTERVAL_MS = 500;

/** Times the running tests, whichever screen is open. Returns a function that stops it. */
export function startExaminationClock(store) {
  let previousTime = performance.now();
  function handleTick() {
    const time = performance.now();
    store.dispatch(advanceExaminations(Math.floor(time - previousTime)));
    previousTime = time;
  }
  handleTick();
  const timer = setInterval(handleTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

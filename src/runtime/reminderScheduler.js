import { AppState } from 'react-native';

import { selectAreRemindersEnabled } from '../store/device/deviceSlice';
import { selectPendingCount } from '../store/queue/queueSelectors';
import { selectShifts } from '../store/shifts/shiftSelectors';
import { getCorrectedTime, selectCheckpoint } from '../store/sync/syncSlice';
import { selectTasks } from '../store/tasks/taskSelectors';
import { createSerialRunner } from '../utils/serialRunner';
import { listReminders } from './reminders';

const UPDATE_DELAY_MS = 1_000;

function selectReminders(state, leftAt) {
  if (!selectAreRemindersEnabled(state)) {
    return [];
  }
  return listReminders({
    tasks: selectTasks(state),
    shifts: selectShifts(state),
    pendingCount: selectPendingCount(state),
    leftAt,
    now: getCorrectedTime(state),
  });
}

/** Keeps the system's scheduled notifications equal to the store's reminders, until `signal` aborts. */
export function startReminderScheduler({ store, adapters: { notifications, logger }, signal }) {
  let scheduledText = null;
  let leftAt = null;
  let timer = null;

  const updateReminders = createSerialRunner(async () => {
    timer = null;
    const reminders = selectReminders(store.getState(), leftAt);
    const text = JSON.stringify(reminders);
    if (signal.aborted || text === scheduledText) {
      return;
    }
    // The system fires a reminder by the device's clock.
    const { clockOffsetMs } = selectCheckpoint(store.getState());
    try {
      await notifications.replaceReminders(
        reminders.map(reminder => ({ ...reminder, time: reminder.time - clockOffsetMs })),
      );
      scheduledText = text;
    } catch (error) {
      logger.logError('Scheduling reminders', error);
    }
  });

  const unsubscribe = store.subscribe(() => {
    if (leftAt) {
      // Timers stop in the background.
      updateReminders();
    } else {
      timer ??= setTimeout(updateReminders, UPDATE_DELAY_MS);
    }
  });
  const subscription = AppState.addEventListener('change', appState => {
    leftAt = appState === 'active' ? null : getCorrectedTime(store.getState());
    updateReminders();
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    subscription.remove();
    clearTimeout(timer);
  });
  updateReminders();

  /** Call it after the abort. It waits for an update that is still running. */
  async function clearReminders() {
    await updateReminders();
    await notifications.clearReminders();
  }
  return { clearReminders };
}

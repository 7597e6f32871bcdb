import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { AppState } from 'react-native';

import { setClockSettings } from '../utils/formatDates';
import { useAdapters, useSession } from './contexts';
import { usePolling } from './usePolling';

const CHECK_INTERVAL_MS = 30_000;
const RELOAD_CHECK_INTERVAL_MS = 1_000;

function applyClockSettings(locale) {
  const timeZone = locale.getTimeZone();
  setClockSettings({ timeZone, uses24HourClock: locale.uses24HourClock() });
  return timeZone;
}

/** Keeps formatted times in the phone's zone and hour cycle. Returns whether the zone has changed. */
export function useClockSettings(locale) {
  const [launchTimeZone] = useState(() => applyClockSettings(locale));
  const [timeZone, setTimeZone] = useState(launchTimeZone);
  usePolling(() => setTimeZone(applyClockSettings(locale)), CHECK_INTERVAL_MS);
  return timeZone !== launchTimeZone;
}

/**
 * After a change of zone, day boundaries are right only once the app has reloaded. Call this from a
 * screen without unsaved input: the reload waits until that screen is in view.
 */
export function useTimeZoneReload() {
  const { locale } = useAdapters();
  const { runtime, hasTimeZoneChanged } = useSession();
  const isFocused = useIsFocused();
  usePolling(
    async () => {
      if (
        hasTimeZoneChanged &&
        isFocused &&
        AppState.currentState === 'active' &&
        (await runtime.saveState())
      ) {
        locale.reloadTimeZone();
      }
    },
    hasTimeZoneChanged ? RELOAD_CHECK_INTERVAL_MS : CHECK_INTERVAL_MS,
  );
}

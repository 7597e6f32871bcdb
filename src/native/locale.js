import Restart from 'react-native-restart';

export { getTimeZone, uses24HourClock } from 'react-native-localize';

/** Hermes reads the UTC offset for Date once, and only a new runtime reads it again. */
export function reloadTimeZone() {
  Restart.restart('The time zone changed');
}

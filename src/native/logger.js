/** Writes to the system log: Logcat on Android, and the unified log on iOS. */
export function logError(operation, error) {
  globalThis.console.error(`${operation} failed`, error.stack ?? error);
}

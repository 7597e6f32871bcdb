// Reminders as browser notifications, which fire only while the page is open.
let timers = [];
let pressListener = null;

function showReminder({ title, body, route }) {
  new Notification(title, { body }).onclick = () => pressListener?.(route);
}

export async function requestAccess() {
  return (await Notification.requestPermission()) === 'granted';
}

export async function checkAccess() {
  return Notification.permission === 'granted';
}

export async function replaceReminders(reminders) {
  timers.forEach(clearTimeout);
  timers = reminders
    .filter(({ time }) => time - Date.now() < 2 ** 31)
    .map(reminder => setTimeout(showReminder, reminder.time - Date.now(), reminder));
}

export function clearReminders() {
  return replaceReminders([]);
}

export function subscribeToPresses(listener) {
  pressListener = listener;
  return () => {
    pressListener = null;
  };
}

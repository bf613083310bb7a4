import { readDeviceState, writeDeviceState } from './deviceState';
import { permissions } from './permissions';
import { createElement } from './systemDialog';

const BANNER_DURATION_MS = 4000;
const REMINDER_POLL_INTERVAL_MS = 1000;

let currentBanner = null;

async function clearDisplayed() {
  currentBanner?.remove();
}

async function showBanner({ title, body, data }, onOpen) {
  if (!(await permissions.checkPermission('notifications'))) {
    return;
  }
  const button = createElement('button', {}, [
    createElement('strong', {}, [title]),
    createElement('span', {}, [body]),
  ]);
  const banner = createElement('div', { role: 'alert', className: 'notification' }, [button]);
  button.addEventListener('click', () => {
    banner.remove();
    onOpen(data);
  });
  clearDisplayed();
  currentBanner = banner;
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

function showDueReminders(onOpen) {
  const { due = [], pending = [] } = Object.groupBy(readDeviceState('reminders', []), reminder =>
    new Date(reminder.fireAt) <= Date.now() ? 'due' : 'pending',
  );
  writeDeviceState('reminders', pending);
  due.forEach(reminder => showBanner(reminder, onOpen));
}

export const push = {
  async register() {
    const token = readDeviceState('pushToken', crypto.randomUUID());
    writeDeviceState('pushToken', token);
    return token;
  },

  onMessage({ subscribe, onOpen }) {
    const unsubscribe = subscribe(message => showBanner(message, onOpen));
    const timer = setInterval(() => showDueReminders(onOpen), REMINDER_POLL_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  },

  async schedule(reminders) {
    const futureReminders = reminders.filter(({ fireAt }) => new Date(fireAt) > Date.now());
    writeDeviceState('reminders', futureReminders);
  },

  clearDisplayed,
};

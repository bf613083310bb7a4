import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

const tappedIds = new Set();
let tapListener = null;
let pendingData = null;

function deliverPendingTap() {
  if (tapListener && pendingData) {
    tapListener(pendingData);
    pendingData = null;
  }
}

function handleTap({ id, data = {} }) {
  tappedIds.add(id);
  pendingData = data;
  deliverPendingTap();
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    handleTap(detail.notification);
  }
}

/** Android may report the launching tap as an event too, and repeats it on later calls. */
async function handleInitialNotification() {
  const initial = await notifee.getInitialNotification();
  if (initial && !tappedIds.has(initial.notification.id)) {
    handleTap(initial.notification);
  }
}

/** Must run when the bundle loads: a launching tap can arrive before the app has a listener. */
export function registerNotificationHandlers() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** Calls `listener(data)` for the last undelivered tap and each later one. Returns its remover. */
export function setTapListener(listener) {
  tapListener = listener;
  deliverPendingTap();
  // iOS always reports the launching tap as an event.
  if (Platform.OS === 'android') {
    handleInitialNotification();
  }
  return () => {
    tapListener = null;
  };
}

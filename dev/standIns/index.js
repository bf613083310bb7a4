import { toPng } from 'html-to-image';

import { calendar } from './calendar';
import { DateTimePicker } from './DateTimePicker';
import { readDeviceState } from './deviceState';
import { links } from './links';
import { MapView } from './MapView';
import { permissions } from './permissions';
import { secureStorage, storage } from './storage';
import { showSystemDialog } from './systemDialog';

// Inside the bundled place data.
const CENTRAL_HELSINKI = { lat: 60.1699, lon: 24.9384 };

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const previewServices = {
  calendar,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  haptics: { playTick: () => navigator.vibrate?.(10) },
  links,
  locale: { uses24HourClock: () => !hour12 },
  location: { getCurrentPosition: async () => readDeviceState('position', CENTRAL_HELSINKI) },
  permissions,
  secureStorage,
  share: {
    shareText: text => showSystemDialog({ title: 'Share sheet', text }),
    shareImage: imageUri => showSystemDialog({ title: 'Share sheet', imageUri }),
  },
  storage,
  viewCapture: { captureView: element => toPng(element) },

  DateTimePicker,
  MapView,
};

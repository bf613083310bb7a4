import { toPng } from 'html-to-image';

import { audio } from './audio';
import { calendar } from './calendar';
import { CameraView } from './CameraView';
import { DateTimePicker } from './DateTimePicker';
import { readDeviceState } from './deviceState';
import { identity } from './identity';
import { links } from './links';
import { MapView } from './MapView';
import { mediaPicker, uploads } from './mediaFiles';
import { network } from './network';
import { permissions } from './permissions';
import { push } from './push';
import { secureStorage, storage } from './storage';
import { showSystemDialog } from './systemDialog';
import { VideoView } from './VideoView';

// Inside the bundled place data.
const CENTRAL_HELSINKI = { lat: 60.1699, lon: 24.9384 };

const { hour12, timeZone } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

export const previewServices = {
  appearance: {
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
    },
  },
  audio,
  calendar,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  haptics: {
    playTick: () => navigator.vibrate?.(10),
    playLongPress: () => navigator.vibrate?.(20),
  },
  identity,
  launchScreen: { hide: async () => {} },
  links,
  locale: { uses24HourClock: () => !hour12, getTimeZone: () => timeZone },
  location: { getCurrentPosition: async () => readDeviceState('position', CENTRAL_HELSINKI) },
  mediaPicker,
  network,
  permissions,
  push,
  secureStorage,
  share: {
    shareText: text => showSystemDialog({ title: 'Share sheet', text }),
    shareImage: imageUri => showSystemDialog({ title: 'Share sheet', imageUri }),
    shareFile: ({ fileName, text }) =>
      showSystemDialog({ title: 'Share sheet', text: `${fileName}\n${text}` }),
  },
  storage,
  uploads,
  viewCapture: { captureView: element => toPng(element) },

  CameraView,
  DateTimePicker,
  MapView,
  VideoView,
};

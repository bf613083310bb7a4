import { appearance } from './appearance';
import { audio } from './audio';
import { calendar } from './calendar';
import { CameraView } from './CameraView';
import { clipboard } from './clipboard';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { identity } from './identity';
import { launchScreen } from './launchScreen';
import { links } from './links';
import { locale } from './locale';
import { location } from './location';
import { MapView } from './MapView';
import { mediaPicker } from './mediaPicker';
import { network } from './network';
import { permissions } from './permissions';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { storage } from './storage';
import { uploads } from './uploads';
import { VideoView } from './VideoView';
import { viewCapture } from './viewCapture';

export const deviceServices = {
  appearance,
  audio,
  calendar,
  clipboard,
  haptics,
  identity,
  launchScreen,
  links,
  locale,
  location,
  mediaPicker,
  network,
  permissions,
  push,
  secureStorage,
  share,
  storage,
  uploads,
  viewCapture,

  CameraView,
  DateTimePicker,
  MapView,
  VideoView,
};

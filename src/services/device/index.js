import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { location } from './location';
import { MapView } from './MapView';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { storage } from './storage';
import { viewCapture } from './viewCapture';

export const deviceServices = {
  calendar,
  clipboard,
  haptics,
  links,
  locale,
  location,
  permissions,
  secureStorage,
  share,
  storage,
  viewCapture,

  DateTimePicker,
  MapView,
};

import { getTimeZone, uses24HourClock } from 'react-native-localize';

export const locale = { getTimeZone, uses24HourClock };

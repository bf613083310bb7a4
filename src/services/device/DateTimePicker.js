import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { SheetContent } from '../../components/SheetContent';
import { useTheme } from '../../theme/ThemeContext';
import { convertUtcDateToWallTime, convertWallTimeToUtcDate } from '../../utils/wallTime';

// The pickers edit the wall time as a UTC date, so the device's clock changes cannot shift it.
const PICKER_TIME_ZONE = 'UTC';

function IosPickerContent({ initialValue, onConfirm }) {
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => convertWallTimeToUtcDate(initialValue));

  return (
    <SheetContent
      title="Pick a time"
      footer={
        <Button label="Use this time" onPress={() => onConfirm(convertUtcDateToWallTime(date))} />
      }
    >
      <NativeDateTimePicker
        mode="datetime"
        display="spinner"
        minuteInterval={5}
        themeVariant={isDark ? 'dark' : 'light'}
        timeZoneName={PICKER_TIME_ZONE}
        value={date}
        onValueChange={(event, nextDate) => setDate(nextDate)}
      />
    </SheetContent>
  );
}

function IosPicker({ isVisible, initialValue, onConfirm, onCancel }) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onCancel}>
      <IosPickerContent initialValue={initialValue} onConfirm={onConfirm} />
    </BottomSheet>
  );
}

/** Android has no combined picker, so the date dialog is followed by the time dialog. */
function AndroidPicker({ isVisible, initialValue, onConfirm, onCancel }) {
  const openDialogs = useEffectEvent(() => {
    const openDialog = (mode, value, onPick) =>
      DateTimePickerAndroid.open({
        mode,
        value,
        timeZoneName: PICKER_TIME_ZONE,
        onValueChange: (event, date) => onPick(date),
        onDismiss: onCancel,
        // Otherwise `isVisible` would stay true and the dialogs could not open again.
        onError: onCancel,
      });
    openDialog('date', convertWallTimeToUtcDate(initialValue), date =>
      openDialog('time', date, dateTime => onConfirm(convertUtcDateToWallTime(dateTime))),
    );
  });

  useEffect(() => {
    if (isVisible) {
      openDialogs();
    }
  }, [isVisible]);

  return null;
}

/** Picks a wall time. `initialValue` and the argument of `onConfirm` are wall-time strings. */
export function DateTimePicker(props) {
  return Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;
}

import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { setPlatform } from '../../../dev/jest/platform';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker isVisible initialValue="2027-07-08T19:00:00" {...callbacks} />);
  return callbacks;
}

describe('on Android', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = isoTime => getOpenDialog().onValueChange({}, new Date(isoTime));

  beforeEach(() => setPlatform('android'));

  it('opens the time dialog on the date of the first dialog', () => {
    renderPicker();

    confirmDialog('2027-07-10T19:00:00Z');

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ mode: 'date', value: new Date('2027-07-08T19:00:00Z'), timeZoneName: 'UTC' }],
      [{ mode: 'time', value: new Date('2027-07-10T19:00:00Z'), timeZoneName: 'UTC' }],
    ]);
  });

  it('confirms only after both dialogs', () => {
    const { onConfirm } = renderPicker();

    confirmDialog('2027-07-10T19:00:00Z');
    confirmDialog('2027-07-10T20:30:00Z');

    expect(onConfirm.mock.calls).toEqual([['2027-07-10T20:30:00']]);
  });

  it('cancels if the time dialog is dismissed', () => {
    const { onCancel } = renderPicker();
    confirmDialog('2027-07-10T19:00:00Z');

    getOpenDialog().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('cancels if a dialog cannot open', () => {
    const { onCancel } = renderPicker();

    getOpenDialog().onError(new Error('E_NO_ACTIVITY'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

it('confirms the value of the spinner on iOS', () => {
  const { onConfirm } = renderPicker();
  const [spinnerProps] = NativeDateTimePicker.mock.lastCall;

  act(() => spinnerProps.onValueChange({}, new Date('2027-07-10T20:30:00Z')));
  fireEvent.press(screen.getByRole('button', { name: 'Use this time' }));

  expect(onConfirm).toHaveBeenCalledWith('2027-07-10T20:30:00');
});

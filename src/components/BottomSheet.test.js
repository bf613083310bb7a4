import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { renderApp } from '../../dev/jest/renderApp';
import { advanceTime } from '../../dev/jest/renderChat';

async function openCodeSheet() {
  await renderApp();
  fireEvent.press(screen.getByLabelText('Join with a code'));
  await advanceTime(1000);
}

it("closes on Android's back button", async () => {
  await openCodeSheet();

  // While a native modal is open, Android sends the button to it and not to `BackHandler`.
  fireEvent(screen.getByText('Join a session'), 'requestClose');
  await advanceTime(1000);

  expect(screen.queryByText('Join a session')).toBeNull();
});

it('closes on a tap outside', async () => {
  await openCodeSheet();

  fireEvent.press(screen.getByLabelText('Close'));
  await advanceTime(1000);

  expect(screen.queryByText('Join a session')).toBeNull();
});

it('keeps the typed text on a tap outside while the keyboard is open', async () => {
  await openCodeSheet();
  fireEvent.changeText(screen.getByLabelText('Code or link'), 'ABCD');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  fireEvent.press(screen.getByLabelText('Close'));
  await advanceTime(1000);

  expect(screen.getByDisplayValue('ABCD')).toBeOnTheScreen();
});

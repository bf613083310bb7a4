import { fireEvent, screen } from '@testing-library/react-native';

import { swipeBack } from '../../dev/jest/gestures';
import { renderApp } from '../../dev/jest/renderApp';
import { advanceTime } from '../../dev/jest/renderChat';

async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(1000);
}

async function editName() {
  await renderApp();
  await pressButton('Profile');
  await pressButton('Edit profile');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Léa M');
  await advanceTime(0);
}

it('asks before a swipe back discards typed text', async () => {
  await editName();

  await swipeBack(300);

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes the screen once the changes are discarded', async () => {
  await editName();
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.queryByLabelText('Your name')).toBeNull();
});

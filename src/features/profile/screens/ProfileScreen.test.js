import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';

const CONTACT = {
  id: 'user-2',
  displayName: 'Sam',
  avatar: { initial: 'S', colorIndex: 1 },
  sharedSessionCount: 12,
};
const PROFILE_RESPONSES = {
  'GET /me/weekly-progress': { doneCount: 4, totalDoneCount: 24, days: [] },
  'GET /me/contacts': { items: [CONTACT], nextCursor: null },
  'GET /me/teammates': { items: [], nextCursor: null },
};

const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  await renderApp({ responses: PROFILE_RESPONSES });
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await screen.findByText('Contacts');
});

it('shows a count above the goal', () => {
  expect(screen.getByText('4 of 3')).toBeOnTheScreen();
});

it("opens a contact's menu through an accessibility action", async () => {
  fireEvent(screen.getByRole('button', { name: /^Sam/ }), 'accessibilityAction');

  expect(await screen.findByRole('button', { name: 'Remove contact' })).toBeOnTheScreen();
});

describe('editing the profile', () => {
  const getNameField = () => screen.getByLabelText('Your name');

  beforeEach(() => pressButton('Edit profile'));

  it('explains that one emoji is too short a name', async () => {
    fireEvent.changeText(getNameField(), ' 🎾 ');

    await pressButton('Save');

    expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    fireEvent.changeText(getNameField(), 'Léa M');

    await pressButton('Save');

    await screen.findByText('Check your connection and try again.');
    expect(getNameField()).toHaveDisplayValue('Léa M');
  });

  it('asks before it discards a change', async () => {
    fireEvent.changeText(getNameField(), 'Léa M');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('can be saved without a photo whose upload failed', async () => {
    await pressButton('Add a photo (optional)');
    await pressButton('Choose from library');
    await screen.findByText('Not uploaded', {}, { timeout: 15000 });

    await pressButton('Skip this photo');

    expect(await screen.findByRole('button', { name: 'Save', disabled: false })).toBeOnTheScreen();
  });
});

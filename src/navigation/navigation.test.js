import { fireEvent, screen } from '@testing-library/react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { dragHorizontally, swipeBack } from '../../dev/jest/gestures';
import { renderApp } from '../../dev/jest/renderApp';
import { advanceTime } from '../../dev/jest/renderChat';
import { parseLink } from './linking';

const swipeTab = (name, translationX) =>
  dragHorizontally(getByGestureTestId(`tab-swipe-${name}`), translationX);

async function openSportStep() {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'New session' }));
  await advanceTime(1000);
}

describe('tab swipe', () => {
  it('opens the next tab', async () => {
    await renderApp();

    await swipeTab('Home', -120);

    expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  it.each([
    ['a short drag', -30],
    ['a swipe past the first tab', 120],
  ])('ignores %s', async (description, translationX) => {
    await renderApp();

    await swipeTab('Home', translationX);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('swipe back', () => {
  it('returns to the previous screen', async () => {
    await openSportStep();

    await swipeBack(300);

    expect(screen.queryByText('What are you playing?')).toBeNull();
    expect(screen.getByText('Hi, Léa')).toBeOnTheScreen();
  });

  it('keeps the screen after a short drag', async () => {
    await openSportStep();

    await swipeBack(40);

    expect(screen.getByText('What are you playing?')).toBeOnTheScreen();
  });

  it('is recognised across the whole width', async () => {
    await openSportStep();

    const { props } = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);
    expect(props).toMatchObject({ enabled: true, hitSlop: { right: 0 } });
  });
});

describe('parseLink', () => {
  it.each(['thirdhalf://s/ABCD2345', 'https://example.com/s/ABCD2345?utm_source=chat'])(
    'finds the share code in %s',
    url => {
      expect(parseLink(url)).toEqual({ name: 'SessionPreview', params: { shareCode: 'ABCD2345' } });
    },
  );

  it('ignores an unrelated link', () => {
    expect(parseLink('https://example.com/about')).toBeNull();
  });
});

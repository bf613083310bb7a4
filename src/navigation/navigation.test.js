import { act, fireEvent, screen } from '@testing-library/react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp } from '../../dev/jest/renderApp';
import { parseLink } from './linking';

async function swipeTab(name, translationX) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`tab-swipe-${name}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX, velocityX: 0 },
    ]);
  });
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
  it('is recognised across the whole width', async () => {
    await renderApp();

    fireEvent.press(await screen.findByRole('button', { name: 'New session' }));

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

import { act, screen } from '@testing-library/react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderChat';

/** Drags `target`, a gesture or the view that it is attached to, and releases it at rest. */
export async function dragHorizontally(target, translationX) {
  await act(async () => {
    fireGestureHandler(target, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX, velocityX: 0 },
    ]);
  });
}

/** Drags the top screen of the stack to the right and waits for the transition. */
export async function swipeBack(translationX) {
  const handler = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);
  const gestureView = handler.findByProps({ handlerType: 'PanGestureHandler' });
  await dragHorizontally(gestureView, translationX);
  await advanceTime(1000);
}

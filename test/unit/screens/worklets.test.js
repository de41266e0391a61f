import { act, render, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createApp } from '@/app/createApp';

import { createWorld } from '../../fakes/world';
import { press, settle } from '../../support/native';

const mockOnUiThread = new Set();
jest.mock('expo-image', () => ({ Image: () => null }));
jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  const useAnimatedStyle = (updater) =>
    mockOnUiThread.add(updater) && actual.useAnimatedStyle(updater);
  const measure = Object.assign(() => null, { __workletHash: 1, __closure: {} });
  return { __esModule: true, ...actual, useAnimatedStyle, measure };
});
jest.useFakeTimers();

/** The functions that a worklet reaches, each with whether it can be called on the UI thread. */
function reachedFrom(worklet, name = 'a callback') {
  if (!worklet.__workletHash) return [[name, false]];
  const called = Object.entries(worklet.__closure).filter(
    ([key, value]) =>
      typeof value === 'function' &&
      key !== 'scheduleOnRN' &&
      new RegExp(`(?<![\\w.])${key}\\(`).test(worklet.__initData.code),
  );
  return [[name, true], ...called.flatMap(([key, value]) => reachedFrom(value, key))];
}

test("in the phone's Babel output, every function that a gesture or an animated style calls is a worklet", async () => {
  const world = createWorld();
  world.picker.pick.mockResolvedValue(world.picked(2));
  const App = createApp(world.services);
  render(<App />);
  const gestures = () =>
    screen
      .UNSAFE_getAllByType(GestureDetector)
      .flatMap(({ props }) => props.gesture.toGestureArray())
      .filter(({ config }) => !config.runOnJS);

  for (const taps of [['Skip', 'Start from photos', 'Layout'], ['Cancel', 'Adjust'], ['Done']]) {
    await press(...taps);
    for (const handler of gestures().flatMap(({ handlers }) => Object.values(handlers)))
      if (typeof handler === 'function') mockOnUiThread.add(handler);
  }
  const thumbnailDrag = gestures().find(({ config }) => config.activateAfterLongPress);
  await act(async () => {
    for (const { handlers } of [getByGestureTestId('cell-drag'), thumbnailDrag]) {
      handlers.onBegin({ x: 50, y: 50, absoluteX: 50, absoluteY: 50 });
      for (const step of ['onStart', 'onUpdate'])
        handlers[step]({ x: 99, y: 99, absoluteX: 99, absoluteY: 99 });
    }
  });
  await settle();
  for (const id of ['dragged-photo', 'dragged-thumbnail'])
    expect(screen.getByTestId(id, { includeHiddenElements: true })).toBeTruthy();

  const reached = [...mockOnUiThread].flatMap((worklet) => reachedFrom(worklet));
  expect(reached.map(([name]) => name)).toEqual(
    expect.arrayContaining(['hitTest', 'focusAt', 'clamp', 'photoTransform']),
  );
  expect(reached.filter(([, isWorklet]) => !isWorklet)).toEqual([]);
});

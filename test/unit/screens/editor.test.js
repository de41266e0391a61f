import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createApp } from '@/app/createApp';

import { createWorld } from '../../fakes/world';
import { press } from '../../support/native';

const mockDraw = jest.fn(() => null);
jest.mock('expo-image', () => ({ Image: (props) => mockDraw(props.source.uri) }));
jest.useFakeTimers();

let world;
beforeEach(async () => {
  world = createWorld();
  world.picker.pick.mockResolvedValue(world.picked(3));
  const App = createApp(world.services);
  render(<App />);
  await press('Skip', /^Feed post/, 'Add photos', 'Auto-place');
  mockDraw.mockClear();
});

test('an edit redraws only the cells that it changes', async () => {
  await press(/^Photo 2 of/, /^Cell 4/);
  expect(mockDraw.mock.calls.filter(([uri]) => uri.includes('preview'))).toHaveLength(1);
});

test('a long-press clears a cell with a haptic pulse', async () => {
  const at = { x: 10, y: 10 };
  await act(async () => {
    fireGestureHandler(
      getByGestureTestId('canvas-hold'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...at })),
    );
    await jest.advanceTimersByTimeAsync(10);
  });
  expect(screen.getByLabelText('Cell 1, row 1, column 1, empty')).toBeOnTheScreen();
  expect(world.system.pulse).toHaveBeenCalledTimes(1);
});

test('a screen reader has an action for each gesture, and hears the result', async () => {
  const perform = (name, actionName) =>
    act(async () =>
      fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
        nativeEvent: { actionName },
      }),
    );
  world.system.announce.mockClear();
  await perform(/^Cell 1/, 'clear');
  await perform(/^Photo 3/, 'remove');
  await perform(/^Cell 2/, 'swap');
  await press(/^Cell 4/, 'Done');
  expect(world.system.announce.mock.calls.flat()).toEqual([
    'Cell 1 cleared',
    'Photo removed',
    'Cells 2 and 4 swapped',
  ]);
});

test('a crash in rendering shows a calm screen, and Home offers the work back', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  mockDraw.mockImplementation(() => {
    throw new Error('Cannot draw');
  });
  await press(/^Photo 1/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  mockDraw.mockImplementation(() => null);
  log.mockRestore();
  await press('Back to Home', 'Resume');
  expect(screen.getByLabelText('Cell 3, row 2, column 1, photo 3')).toBeOnTheScreen();
});

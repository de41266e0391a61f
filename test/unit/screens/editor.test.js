import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StrictMode } from 'react';
import { Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createApp } from '@/app/createApp';

import { createWorld } from '../../fakes/world';
import { holdBack } from '../../support/gate';
import { press, settle } from '../../support/native';

const mockDraw = jest.fn(() => null);
jest.mock('expo-image', () => ({
  Image({ source, onDisplay }) {
    require('react').useEffect(() => void onDisplay?.());
    return mockDraw(source.uri);
  },
}));
jest.useFakeTimers();

// gesture-handler's own use of this is all that strict mode has to say.
const { error } = console;
console.error = (text, ...rest) => /is deprecated in StrictMode/.test(text) || error(text, ...rest);

let world;
beforeEach(async () => {
  world = createWorld();
  world.picker.pick.mockResolvedValue(world.picked(3));
  const App = createApp(world.services);
  // Strict mode runs every effect twice, which the session must survive.
  render(
    <StrictMode>
      <App />
    </StrictMode>,
  );
  await press('Skip', /^Feed post/, 'Add photos', 'Auto-place');
  mockDraw.mockClear();
});

test('an edit redraws only the cells that it changes', async () => {
  await press(/^Photo 2 of/, /^Cell 4/);
  expect(new Set(mockDraw.mock.calls.flat().filter((uri) => uri.includes('preview'))).size).toBe(1);
});

const perform = (name, actionName) =>
  act(async () =>
    fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } }),
  );

test('a long-press clears a cell with a haptic pulse, as one undo step', async () => {
  const [drag, hold] = ['cell-drag', 'cell-hold'].map((id) => getByGestureTestId(id).handlers);
  await act(async () => {
    drag.onBegin({ x: 100, y: 10 });
    hold.onStart();
    await jest.advanceTimersByTimeAsync(10);
  });
  expect(screen.getByLabelText('Cell 1, row 1, column 1, empty')).toBeOnTheScreen();
  expect(world.system.pulse).toHaveBeenCalledTimes(1);
  drag.onFinalize({}, false);
  await press('Undo');
  expect(screen.getByLabelText('Cell 1, row 1, column 1, photo 1')).toBeOnTheScreen();
});

test.each(['Layout', 'Style', 'Adjust'])(
  'under %s the gestures that clear and swap are off, since Android passes touches through a cover',
  async (tool) => {
    await press(tool);
    expect(['cell-drag', 'cell-hold'].map((id) => getByGestureTestId(id).config.enabled)).toEqual([
      false,
      false,
    ]);
  },
);

test('a screen reader has an action for each gesture, and hears the result', async () => {
  world.system.announce.mockClear();
  await perform(/^Cell 1/, 'clear');
  await perform(/^Photo 3/, 'remove');
  await perform(/^Photo 2/, 'place');
  await perform(/^Cell 2/, 'swap');
  await press(/^Cell 4/, 'Done', 'Layout');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: /^1×2/ })));
  expect(
    world.system.announce.mock.calls.flat().filter((text, at, all) => text !== all[at - 1]),
  ).toEqual([
    'Cell 1 cleared',
    'Photo removed',
    'Photo 2 placed in cell 1',
    'Tap the cell to swap with',
    'Cells 2 and 4 swapped',
    '1 filled cell will be dropped',
  ]);
});

test.each([
  ['Style', 'Margin', '0.5%'],
  ['Adjust', 'Zoom', '1.25×'],
  ['Layout', /^Divider 1 of 2/, '53%'],
])('in %s a screen reader can adjust %s', async (tool, name, text) => {
  await press(tool);
  expect(screen.getByLabelText(name).props).toMatchObject({
    accessible: true,
    accessibilityRole: 'adjustable',
  });
  await perform(name, 'increment');
  expect(screen.getByLabelText(name)).toHaveAccessibilityValue({ text });
});

test('the name prompt takes the keyboard by autoFocus on Android, and keeps the name when Save fails', async () => {
  await press('Save');
  expect(screen.getByLabelText('Draft name').props.autoFocus).toBe(Platform.OS === 'android');
  fireEvent.changeText(screen.getByLabelText('Draft name'), 'Lisbon');
  jest.spyOn(world.keyValue, 'set').mockRejectedValue(new Error('ENOSPC'));
  await press('Save', 'Save');
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByLabelText('Draft name')).toHaveDisplayValue('Lisbon');
});

test('the export sheet stays through the gallery write, so that a failure is seen', async () => {
  let fail;
  world.gallery.save.mockReturnValue(new Promise((_, reject) => (fail = reject)));
  await press('Export');
  await settle();
  expect(world.gallery.save).toHaveBeenCalled();
  act(() => world.pressBack());
  await press('Cancel');
  fail(new Error('ENOSPC'));
  await settle();
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
});

test.each([
  ['Duplicate', 'store', [/^Options/, 'Duplicate'], 'Making a copy', '0 of 3', /^Copied as/],
  [
    'Delete all',
    'removeFolder',
    ['Settings', 'Delete all drafts', 'Delete'],
    'Deleting all drafts',
    '0 of 1',
    'All drafts deleted',
  ],
])(
  '%s shows its progress and shuts the screens out until it is done',
  async (_, slowCall, taps, title, count, outcome) => {
    await press('Back', 'Save draft', 'Save');
    const finish = holdBack(world.files, slowCall);
    await press(...taps);
    act(() => world.pressBack());
    await settle();
    expect(screen.getByRole('progressbar', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(count)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
    finish();
    await settle();
    expect(screen.getByText(outcome)).toBeOnTheScreen();
  },
);

test("Home's Retry says so when the drafts still cannot be read", async () => {
  jest.spyOn(world.keyValue, 'keys').mockRejectedValue(new Error('Database error'));
  await press('Back', 'Discard', 'Retry');
  expect(screen.getByText('Your drafts still cannot be read')).toBeOnTheScreen();
});

test('leaving asks first while the picker has yet to hand its photos over', async () => {
  await press('Save', 'Save');
  holdBack(world.picker, 'pick');
  await press('Add photos', 'Back');
  expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
});

test('a draft that cannot be read for a moment says so, and keeps its unsaved changes', async () => {
  await press('Back', 'Save draft', 'Save');
  const [key, text] = [...world.disk.values].find(([each]) => each.startsWith('dozen/draft/'));
  const unsaved = key.replace('draft', 'recovery');
  world.disk.values.set(unsaved, text.replace('"crop"', '"fill"'));
  const { get } = world.keyValue;
  let failures = 0;
  world.keyValue.get = (asked) =>
    asked === key && failures-- > 0 ? Promise.reject(new Error('Database error')) : get(asked);
  await act(() => jest.advanceTimersByTimeAsync(3000));

  failures = 2;
  await press(/^Collage \d/);
  expect(screen.getByText(/^This draft could not be read/)).toBeOnTheScreen();
  expect(world.disk.values.has(unsaved)).toBe(true);
  failures = 2;
  await press(/^Options/, 'Delete');
  expect(screen.getByText(/Its unsaved changes go too/)).toBeOnTheScreen();
});

test('a slip that the system cancels places nothing, and a pinch that it cancels is kept', async () => {
  await press(/^Photo 2 of/);
  const drag = getByGestureTestId('cell-drag').handlers;
  const pinch = getByGestureTestId('framing').handlers;
  const fingers = (gap) => ({
    numberOfTouches: 2,
    allTouches: [100 - gap, 100 + gap].map((x) => ({ x, y: 80 })),
  });
  await act(async () => {
    drag.onBegin({ x: 100, y: 80 });
    drag.onStart();
    drag.onFinalize({}, false);
    pinch.onTouchesDown(fingers(10));
    pinch.onTouchesMove(fingers(20), { activate() {} });
    pinch.onTouchesCancelled();
  });
  await perform('Cell 1, row 1, column 1, photo 1', 'adjust');
  await settle();
  expect(screen.getByLabelText('Zoom')).toHaveAccessibilityValue({ text: '2×' });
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

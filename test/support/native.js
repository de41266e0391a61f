import { act, fireEvent, screen } from '@testing-library/react-native';

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 360 } }, persist() {} };

/** Lets time pass under fake timers, and reports a size to every view that asks, as a phone would. */
export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(async () => {
    for (const view of screen.UNSAFE_root.findAll(
      ({ type, props }) => type === 'View' && props.onLayout,
    ))
      view.props.onLayout(LAYOUT);
    await jest.advanceTimersByTimeAsync(100);
  });
}

export async function press(...names) {
  for (const name of names) {
    await settle();
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));
  }
  await settle();
}

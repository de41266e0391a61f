let closeSheet = null;

/** As expo-sharing on Android, which answers when its sheet closes and takes no request until then. */
export const shareAsync = jest.fn(async () => {
  if (closeSheet) throw new Error('Another share request is being processed now.');
  await new Promise((resolve) => (closeSheet = resolve));
});

export function closeShareSheet() {
  closeSheet();
  closeSheet = null;
}

/** Chromium ends a quick drag with a fling even where nothing scrolls, and spends the next tap on stopping it. */
export function supportTouch(): void {
  addEventListener(
    'touchmove',
    (event) => {
      const ours =
        event.target instanceof Element && event.target.closest('[style*="touch-action: none"]');
      if (ours && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}

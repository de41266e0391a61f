/** Chromium ends a quick drag with a fling even where nothing scrolls, and spends the next tap on stopping it. */
export function supportTouch(): void {
  addEventListener(
    'touchmove',
    (event) => {
      const ours =
        event.target instanceof Element && event.target.closest('[style*="touch-action: none"]');
      // A thumbnail that has been picked up keeps the touch, wherever it goes.
      const carrying = document.querySelector('[data-testid=dragged-thumbnail]');
      if ((ours || carrying) && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}

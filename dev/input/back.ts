import type { System } from '@/services/types';

/** The browser's Back acts as Android's does. Escape does too, but never leaves a screen. */
export function standInForBack(): System['onBack'] {
  const handlers: (() => void)[] = [];
  // An extra history entry gives Back something to go back from without leaving the page.
  const arm = (): void => {
    if (history.state !== 'armed') history.pushState('armed', '');
  };

  addEventListener('click', arm, { capture: true });
  addEventListener('keydown', ({ key }) => key === 'Escape' && handlers.at(-1)?.(), {
    capture: true,
  });
  addEventListener('popstate', ({ state }) => {
    if (state === 'armed') return;
    const library = document.querySelector('dialog');
    const arrow = [...document.querySelectorAll<HTMLElement>('[aria-label=Back]')].find((button) =>
      button.checkVisibility(),
    );
    const handler = handlers.at(-1) ?? (arrow && (() => arrow.click()));
    if (!handler) return history.back();
    arm();
    if (library) library.close();
    else handler();
  });

  return (handler) => {
    handlers.push(handler);
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  };
}

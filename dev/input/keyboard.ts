const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Gives radios and switches the keys that a browser's own have: Space, and arrows within a group. */
export function supportKeyboard(): void {
  addEventListener('keydown', (event) => {
    const control = event.target;
    if (!(control instanceof HTMLElement) || !control.matches('[role=radio], [role=switch]'))
      return;
    const radios = [
      ...(control.closest('[role=radiogroup]')?.querySelectorAll<HTMLElement>('[role=radio]') ??
        []),
    ];
    const step = ARROWS[event.key];
    const chosen = step
      ? radios.at((radios.indexOf(control) + step) % radios.length)
      : event.key === ' ' && control;
    if (!chosen) return;
    event.preventDefault();
    chosen.focus();
    chosen.click();
  });
}

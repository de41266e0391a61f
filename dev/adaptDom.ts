/** A phone's selected button is, in ARIA, a pressed one. */
function markPressed(button: Element): void {
  if (button.ariaSelected === null) return;
  button.ariaPressed = button.ariaSelected;
  button.ariaSelected = null;
}

function adapt({ target, attributeName, addedNodes }: MutationRecord): void {
  const element = target as HTMLElement;
  // What an overlay hides from screen readers, a browser would still let the Tab key reach.
  if (attributeName === 'aria-hidden')
    setTimeout(() => (element.inert = element.ariaHidden === 'true'));
  if (attributeName === 'aria-selected') markPressed(element);
  if (addedNodes.length === 0) return;
  element.querySelectorAll('button[aria-selected]').forEach(markPressed);
  // A phone loads an image that is off screen, as the export's are.
  for (const image of element.querySelectorAll<HTMLImageElement>('img[loading=lazy]'))
    image.loading = 'eager';
}

/** Gives the app's views the attributes that make a browser treat them as a phone does. */
export function adaptDom(): void {
  new MutationObserver((changes) => changes.forEach(adapt)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden', 'aria-selected'],
  });
}

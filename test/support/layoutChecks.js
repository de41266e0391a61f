// Both of these run in the page.

/** Stands in for a phone's font scale: doubles every font size and line height, but not icons. */
export function doubleText() {
  const selectors = new Set();
  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets.push(sheet);
  new MutationObserver(() => {
    for (const { selectorText, style } of document.getElementById('react-native-stylesheet')?.sheet
      .cssRules ?? []) {
      if (!selectorText?.startsWith('.r-') || selectors.has(selectorText)) continue;
      selectors.add(selectorText);
      for (const property of ['font-size', 'line-height']) {
        const pixels = parseFloat(style.getPropertyValue(property));
        if (pixels) sheet.insertRule(`${selectorText} { ${property}: ${2 * pixels}px }`);
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Small targets, and text that is cut off, overlaps other text, or sits under a system bar. */
export function layoutFaults(insets) {
  const faults = [];
  const inUse = (element) =>
    !element.closest('[inert], [aria-hidden=true]') && element.checkVisibility();
  const scrollerOf = (element, axis) =>
    element &&
    (getComputedStyle(element)[`overflow${axis}`] === 'auto'
      ? element
      : scrollerOf(element.parentElement, axis));

  for (const control of document.querySelectorAll(
    '#root :is(button, input, [role=radio], [role=switch], [role=slider])',
  )) {
    if (!inUse(control)) continue;
    const { width, height, top, bottom } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5 && !/^Cell \d/.test(control.ariaLabel))
      faults.push(`Small: ${control.ariaLabel}`);
    if (
      !scrollerOf(control, 'Y') &&
      (top < insets.top || bottom > innerHeight - insets.bottom + 0.5)
    ) {
      faults.push(`Under a system bar: ${control.ariaLabel}`);
    }
  }

  const texts = [...document.querySelectorAll('#root [dir=auto]')].filter(
    (text) => inUse(text) && text.textContent,
  );
  for (const [index, text] of texts.entries()) {
    const box = text.getBoundingClientRect();
    const frame = (
      text.closest('button, [role=radio], [role=dialog]') ?? document.body
    ).getBoundingClientRect();
    const spills =
      getComputedStyle(text).textOverflow !== 'ellipsis' && text.scrollWidth > text.clientWidth + 1;
    const offScreen = !scrollerOf(text, 'X') && (box.left < 0 || box.right > innerWidth + 1);
    if (spills || offScreen || box.left < frame.left - 1 || box.right > frame.right + 1)
      faults.push(`Cut off: ${text.textContent}`);

    // A draft's name is clamped to two lines, and its words may be of any length.
    const words =
      getComputedStyle(text).webkitLineClamp === 'none'
        ? text.firstChild.textContent.matchAll(/\w+/g)
        : [];
    for (const { 0: word, index: start } of words) {
      const range = new Range();
      range.setStart(text.firstChild, start);
      range.setEnd(text.firstChild, start + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.push(`Broken word: ${word}`);
    }

    const layerOf = (element) => element.closest('[data-testid=toast]') ?? scrollerOf(element, 'Y');
    for (const other of texts
      .slice(index + 1)
      .filter(
        (element) =>
          layerOf(element) === layerOf(text) && scrollerOf(element, 'X') === scrollerOf(text, 'X'),
      )) {
      const { left, right, top, bottom } = other.getBoundingClientRect();
      if (
        left < box.right - 1 &&
        right > box.left + 1 &&
        top < box.bottom - 1 &&
        bottom > box.top + 1
      ) {
        faults.push(`Overlap: ${text.textContent} and ${other.textContent}`);
      }
    }
  }
  return faults;
}

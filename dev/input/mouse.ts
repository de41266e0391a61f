const DRAG_DISTANCE = 10;

function sidewaysScroller(target: EventTarget | null): Element | null {
  if (!(target instanceof Element)) return null;
  const scrolls =
    target.scrollWidth > target.clientWidth && getComputedStyle(target).overflowX === 'auto';
  return scrolls ? target : sidewaysScroller(target.parentElement);
}

function dragToScroll(down: PointerEvent): void {
  const scroller = down.pointerType === 'mouse' && sidewaysScroller(down.target);
  if (!scroller) return;
  const from = scroller.scrollLeft;
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let direction: 'sideways' | 'upright' | undefined;

  addEventListener(
    'pointermove',
    ({ x, y }) => {
      const [dx, dy] = [x - down.x, y - down.y];
      if (Math.hypot(dx, dy) > DRAG_DISTANCE)
        direction ??= Math.abs(dx) > Math.abs(dy) ? 'sideways' : 'upright';
      if (direction === 'sideways') scroller.scrollLeft = from - dx;
    },
    options,
  );
  addEventListener(
    'click',
    (click) => direction === 'sideways' && click.stopPropagation(),
    options,
  );
  addEventListener('pointerup', () => setTimeout(() => listening.abort()), options);
  addEventListener('pointerdown', () => listening.abort(), options);
}

/** Lets a mouse scroll the strip and the templates, by wheel or by dragging, as a finger does. */
export function supportMouse(): void {
  // A browser would start dragging the picture itself out of the page.
  addEventListener('dragstart', (event) => event.preventDefault());
  addEventListener('pointerdown', dragToScroll, { capture: true });
  addEventListener(
    'wheel',
    (event) => {
      const scroller = sidewaysScroller(event.target);
      if (!scroller || Math.abs(event.deltaX) > Math.abs(event.deltaY)) return;
      const from = scroller.scrollLeft;
      scroller.scrollLeft += event.deltaY;
      if (scroller.scrollLeft !== from) event.preventDefault();
    },
    { passive: false },
  );
}

:root {
  --frame-width: 100vw;
  --frame-height: 100dvh;
  --frame-radius: 0;
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  width: var(--frame-width);
  height: var(--frame-height);
  overflow: clip;
  border-radius: var(--frame-radius);
  /* As on a phone, dragging selects no text. */
  user-select: none;
}

@media (min-width: 600px) and (orientation: landscape) {
  :root {
    --frame-width: 390px;
    --frame-height: min(844px, 100dvh - 32px);
    --frame-radius: 28px;
  }

  body {
    background: #d9ded8 !important;
  }

  [data-scheme='dark'] body {
    background: #2b302b !important;
  }

  #root {
    box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
  }
}

:focus-visible {
  outline-offset: -2px;
}

[role='slider']:focus-visible {
  outline: none;
}

[role='slider']:focus-visible > :first-child {
  outline: auto;
  outline-offset: -2px;
}

[tabindex='-1']:focus {
  outline: none;
}

#announcer {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

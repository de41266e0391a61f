.library {
  animation: arriving 450ms;
  --ground: #fff;
  --ink: #3c403d;
  --muted: #636764;
  --accent: #566852;
  --line: #e4e5e3;
  display: flex;
  flex-direction: column;
  width: var(--frame-width);
  max-width: none;
  height: var(--frame-height);
  max-height: none;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: var(--frame-radius);
  background: var(--ground);
  color: var(--ink);
  font:
    14px Inter_400Regular,
    sans-serif;
  user-select: none;
}

[data-scheme='dark'] .library {
  --ground: #151715;
  --ink: #ecefec;
  --muted: #a9afaa;
  --accent: #a2b59f;
  --line: #303430;
}

.library::backdrop {
  background: none;
}

.library header,
.library footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 16px;
}
.library footer {
  border-top: 1px solid var(--line);
}
.library h1 {
  margin: 0;
  font:
    20px Inter_600SemiBold,
    sans-serif;
}
.library p {
  margin: 2px 0 0;
  color: var(--muted);
}

.library button {
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--accent);
  font:
    15px Inter_600SemiBold,
    sans-serif;
  cursor: pointer;
}
.library button:active {
  opacity: 0.6;
}
.library button:disabled {
  opacity: 0.38;
  cursor: default;
}
.library footer button {
  flex-grow: 1;
  border: 1px solid var(--accent);
}
.library button[name='add'] {
  min-width: 96px;
  background: var(--accent);
  color: var(--ground);
}

.library .photos {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fill, minmax(max(100px, 20%), 1fr));
  grid-auto-rows: max-content;
  gap: 2px;
  overflow-y: auto;
}
.library .photos button {
  position: relative;
  padding: 0;
  border-radius: 0;
}
.library canvas {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
  transition: scale 120ms;
}
.library [aria-checked='true'] canvas {
  scale: 0.88;
  border-radius: 8px;
}

.library .photos button::after {
  content: attr(data-order);
  position: absolute;
  top: 6px;
  right: 6px;
  width: 22px;
  height: 22px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: rgb(0 0 0 / 18%);
  color: var(--ground);
  font-size: 12px;
  line-height: 22px;
}
.library .photos [aria-checked='true']::after {
  background: var(--accent);
}

/* A phone's picker takes no tap while it slides in. */
@keyframes arriving {
  from,
  to {
    pointer-events: none;
  }
}

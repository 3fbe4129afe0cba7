.app {
  display: grid;
  grid-template: minmax(0, 1fr) / 28rem minmax(0, 1fr);
  height: 100dvh;
}
.panel {
  display: flex;
  flex-direction: column;
  min-height: 0;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 16px 24px;
  border-bottom: 1px solid var(--border);
}
.brand img {
  width: 32px;
  height: 32px;
  margin-right: 4px;
  border-radius: 9px;
}
.panel-content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  padding: 16px 24px;
  overflow-y: auto;
}
.panel-footer {
  display: grid;
  gap: 12px;
  padding: 16px 24px 24px;
}
.panel-footer:has([type='submit'], [download]) {
  border-top: 1px solid var(--border);
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
}
.inline,
.spread {
  display: flex;
  align-items: center;
  gap: 8px;
}
.spread {
  justify-content: space-between;
  gap: 16px;
}
.baseline {
  align-items: baseline;
}
.card {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.padded {
  padding: 20px;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
}
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surfaceMuted);
}

.message {
  display: grid;
  flex: 1;
  align-content: center;
  justify-items: center;
  gap: 8px;
  text-align: center;
  overflow-wrap: anywhere;
}
/* A disc within contour lines that fade outwards. */
.emblem {
  display: grid;
  position: relative;
  place-items: center;
  width: 72px;
  height: 72px;
  margin: 76px 0 84px;
  border-radius: 50%;
  background: var(--surfaceMuted);
}
.emblem::before {
  position: absolute;
  z-index: -1;
  inset: -76px -104px;
  background: repeating-radial-gradient(
    ellipse closest-side,
    transparent 0 12.5px,
    var(--inputBorder) 13.2px 13.8px,
    transparent 14.5px
  );
  content: '';
  mask-image: radial-gradient(closest-side, transparent 33%, #000 38%, transparent);
  rotate: -14deg;
}
.emblem.accent {
  background: var(--accent);
  color: var(--onAccent);
}
.emblem.danger {
  background: var(--dangerSurface);
  color: var(--danger);
}

.map {
  position: relative;
  margin: 12px 12px 12px 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--sea);
}
.map-canvas {
  height: 100%;
  font: inherit;
}
.locator {
  position: absolute;
  top: 16px;
  right: 16px;
  width: 13rem;
  height: 9rem;
  overflow: hidden;
  border: 3px solid var(--surface);
  border-radius: 20px;
  box-shadow: 0 2px 10px rgb(8 11 14 / 28%);
  pointer-events: none;
}
.map-message {
  position: absolute;
  inset: 45% 24px auto;
  text-align: center;
}
.map-controls {
  display: grid;
  position: absolute;
  right: 16px;
  bottom: 16px;
  padding: 4px;
  border-radius: 28px;
  background: var(--toolbar);
  box-shadow: 0 2px 10px rgb(8 11 14 / 28%);
  color: var(--onToolbar);
}
.map-controls button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}
.map-controls button:hover {
  background: var(--toolbarMuted);
}
.map .maplibregl-ctrl.maplibregl-ctrl-scale {
  margin: 0 0 20px 24px;
  border-color: var(--text);
  background: color-mix(in srgb, var(--surface) 80%, transparent);
  color: var(--text);
  font-size: 0.75rem;
  font-weight: 600;
}

dialog {
  width: min(34rem, 100vw - 32px);
  max-height: min(42rem, 100dvh - 32px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surface);
  color: inherit;
  overflow-wrap: anywhere;
}
dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
dialog::backdrop {
  background: var(--scrim);
}
.file-dialog {
  width: min(46rem, 100vw - 32px);
  height: 42rem;
}
.search-dialog {
  height: 34rem;
}

@media (width < 52rem) {
  .app {
    grid-template: auto 70dvh / minmax(0, 1fr);
    height: auto;
  }
  .map {
    margin: 0 12px 12px;
  }
}

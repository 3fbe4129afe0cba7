/* The look of everything that the preview draws around and over the app. */
.simulator {
  --background: light-dark(#f5f4ef, #0e1216);
  --surface: light-dark(#fff, #1a2027);
  --surface-muted: light-dark(#eeece5, #28313b);
  --text: light-dark(#14191f, #f3f4f2);
  --text-secondary: light-dark(#555e68, #a6afb8);
  --border: light-dark(#e1dfd7, #303943);
  --input-border: light-dark(#858b92, #75808b);
  --danger: light-dark(#c62828, #ff8a80);
  --accent: #ffd233;
  --on-accent: #14191f;
  color: var(--text);
  color-scheme: light dark;
  font:
    14px/20px 'Preview Inter',
    sans-serif;
}
[data-color-scheme='light'] .simulator {
  color-scheme: light;
}
[data-color-scheme='dark'] .simulator {
  color-scheme: dark;
}
.fill-parent {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.simulator :is(button, input, select) {
  box-sizing: border-box;
  color: inherit;
  font: inherit;
}
.simulator button {
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: var(--surface-muted);
  font-weight: 600;
  cursor: pointer;
}
.simulator button:active {
  opacity: 0.7;
}
.simulator button:disabled {
  opacity: 0.5;
  cursor: default;
}
.simulator button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.simulator button.danger {
  color: var(--danger);
}
.simulator :is(select, input[type='number'], input[type='date']) {
  min-height: 32px;
  padding: 0 8px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--surface);
  font-variant-numeric: tabular-nums;
}
.simulator input:user-invalid {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.simulator .control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}
.simulator .control :is(select, input[type='number']) {
  width: 9.5em;
}
.simulator input[role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) left / 24px no-repeat
    var(--input-border);
  cursor: pointer;
  transition: background 0.15s;
}
.simulator input[role='switch']:checked {
  background-color: var(--text);
  background-position: right;
}

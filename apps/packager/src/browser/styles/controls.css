.button,
.chip,
.icon-button,
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  background: var(--surfaceMuted);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.button {
  min-height: 52px;
  padding: 0 24px;
  border-radius: 16px;
}
:is(.button, .chip).primary:not(:disabled) {
  border-color: transparent;
  background: var(--accent);
  color: var(--onAccent);
}
.button-row {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: 12px;
}
.chip,
.badge {
  gap: 6px;
  min-height: 36px;
  padding: 0 14px;
  border-radius: 999px;
  font-size: 0.875rem;
}
.chip {
  border: 1px solid var(--border);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.badge {
  min-height: 28px;
  padding: 0 12px 0 10px;
}
.badge.success {
  background: var(--successSurface);
  color: var(--success);
}
.icon-button {
  width: 44px;
  height: 44px;
  border-radius: 50%;
}
.icon-button:not(.filled, :hover) {
  background: none;
  color: var(--textSecondary);
}
.link-button {
  min-height: 36px;
  margin-left: auto;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: underline;
  text-underline-offset: 3px;
}
:is(.button, .chip, .icon-button):hover:not(:disabled) {
  filter: brightness(0.95);
}
:is(.button, .chip, .icon-button):active:not(:disabled) {
  filter: brightness(0.88);
}
button:disabled {
  color: var(--inputBorder);
  cursor: default;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}
.field legend {
  margin-bottom: 6px;
  padding: 0;
}
.input {
  flex-shrink: 1;
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--inputBorder);
  border-radius: 14px;
  background: var(--surface);
  font-size: 1rem;
  font-weight: 400;
  scroll-margin: 48px;
}
.input::placeholder {
  color: var(--textSecondary);
}
.input:focus {
  outline: 2px solid var(--text);
  outline-offset: -1px;
}
.input[aria-invalid='true'] {
  outline: 2px solid var(--danger);
  outline-offset: -1px;
}
.select-field {
  position: relative;
}
.select-field select {
  padding-right: 44px;
  appearance: none;
  text-overflow: ellipsis;
}
.select-field svg {
  position: absolute;
  right: 14px;
  bottom: 14px;
  pointer-events: none;
}
.password-fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding: 0 14px 14px;
}

.options {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}
.option {
  display: grid;
  position: relative;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  cursor: pointer;
}
.option:has(:checked) {
  outline: 2px solid var(--text);
  outline-offset: -2px;
}
.option strong {
  font-size: 1rem;
}
.option input {
  position: absolute;
  top: 13px;
  right: 12px;
  width: 16px;
  height: 16px;
}
input {
  accent-color: var(--text);
}

.switch {
  flex: none;
  width: 48px;
  height: 28px;
  padding: 3px;
  border-radius: 14px;
  appearance: none;
  background: var(--inputBorder);
  cursor: pointer;
}
.switch::before {
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--surface);
  content: '';
  transition: translate 120ms;
}
.switch:checked {
  background: var(--text);
}
.switch:checked::before {
  translate: 20px;
}

progress {
  width: 100%;
  height: 10px;
  overflow: hidden;
  border: 0;
  border-radius: 5px;
  appearance: none;
  background: var(--surfaceMuted);
}
progress::-webkit-progress-bar {
  background: var(--surfaceMuted);
}
progress::-webkit-progress-value {
  border-radius: 5px;
  background: var(--text);
  transition: width 250ms linear;
}
progress::-moz-progress-bar {
  border-radius: 5px;
  background: var(--text);
}

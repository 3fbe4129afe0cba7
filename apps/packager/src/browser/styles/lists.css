.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
}
label.row {
  cursor: pointer;
}
.card > .row + .row,
.entry + .entry {
  border-top: 1px solid var(--border);
}
.row-text {
  display: grid;
  flex: 1;
  justify-items: start;
  min-width: 0;
  overflow-wrap: anywhere;
}
.row-text .chip {
  margin-top: 8px;
}
.input-row {
  align-items: start;
  padding-right: 6px;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 13px;
  background: var(--surfaceMuted);
}
.tile.warning {
  background: var(--warningSurface);
  color: var(--warning);
}
.tile.danger {
  background: var(--dangerSurface);
  color: var(--danger);
}
.tile.success {
  background: var(--successSurface);
  color: var(--success);
}
.tile.busy svg {
  animation: spin 1s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.entries {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  min-height: 96px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.entries-message {
  display: grid;
  justify-items: center;
  gap: 12px;
  margin: auto;
  padding: 24px;
  color: var(--textSecondary);
  text-align: center;
}
.entry {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 8px 16px;
  outline-offset: -2px;
  text-align: left;
  cursor: pointer;
}
.entry:hover,
.entry:has(:checked) {
  background: var(--surfaceMuted);
}
.entry-name {
  flex: 1;
}
.entry-name + .caption {
  flex: none;
}
.entry input {
  flex: none;
  width: 20px;
  height: 20px;
}

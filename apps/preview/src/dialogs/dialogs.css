.system-dialog,
.system-dialog form {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.system-dialog {
  box-sizing: border-box;
  padding: 20px 16px 16px;
  border: 0;
  outline: 0;
  background: var(--surface);
  font-size: 16px;
}
.system-dialog::backdrop {
  background: #0007;
}
.system-dialog h2 {
  margin: 0 0 8px;
  font-size: 17px;
  line-height: 22px;
  text-align: center;
}
.system-dialog button,
.system-dialog input[type='date'] {
  min-height: 48px;
  border-radius: 16px;
}
.system-dialog.alert {
  width: 290px;
  border-radius: 28px;
}
.system-dialog.sheet {
  width: 100%;
  max-width: 480px;
  margin-bottom: 0;
  padding-bottom: 42px;
  border-radius: 28px 28px 0 0;
}
.system-dialog .file-row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 56px;
  padding: 0 12px;
  border-radius: 16px;
  background: none;
  font-weight: 400;
  text-align: left;
  overflow-wrap: anywhere;
}
.system-dialog :is(button, label).file-row:is(:hover, :focus-within) {
  background: var(--surface-muted);
}
.file-row small {
  display: block;
  color: var(--text-secondary);
  font-size: 14px;
}
.file-row input {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: pointer;
}
.shared-text {
  padding: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.system-dialog.camera {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 56px 0 42px;
  justify-content: space-between;
  background: #000;
  color: #fff;
}
.system-dialog.camera canvas {
  min-height: 0;
  object-fit: contain;
}
.system-dialog.camera footer {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
}
.system-dialog.camera button {
  background: none;
  color: inherit;
}
.system-dialog.camera button.shutter {
  width: 76px;
  height: 76px;
  padding: 4px;
  border: 4px solid #fff;
  border-radius: 50%;
  background: #fff content-box;
}
.system-dialog.camera button.shutter.video {
  background-color: #f03b30;
}

.panel-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 0 16px;
  background: var(--background);
}
.panel-page main {
  flex: none;
}
.phone {
  box-sizing: border-box;
  border-radius: 58px;
  background: #14191f;
  box-shadow:
    0 0 0 1.5px #4b545e,
    0 24px 60px #0003;
  transform-origin: top left;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 48px;
  background: var(--background);
}
.panel {
  display: grid;
  flex: 0 1 612px;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 12px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 16px 0;
  overflow-y: auto;
}
.panel header {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 4px;
}
.panel header div {
  flex: 1 1 260px;
}
.panel header button {
  min-height: 44px;
  padding: 0 20px;
  border-radius: 16px;
}
.panel h1 {
  margin: 0;
  font-size: 22px;
  line-height: 28px;
}
.panel h2 {
  margin: 0;
  font-size: 16px;
  line-height: 24px;
}
.panel p,
.event-log {
  margin: 0;
  color: var(--text-secondary);
}
.panel .column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.panel section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.panel section:last-child {
  flex: 1;
}
.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
.button-grid .danger {
  grid-column: 1 / -1;
}
.event-log {
  flex: 1 1 100px;
  padding: 0;
  overflow-y: auto;
  overflow-wrap: anywhere;
  list-style: none;
}
.event-log strong {
  color: var(--text);
  text-transform: capitalize;
}

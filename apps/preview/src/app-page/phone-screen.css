/* A phone keeps a covered screen of the stack laid out. Without a size, a list mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* Above the app's modals, which react-native-web places at 9999. */
.system-bars,
.screen-notice {
  position: fixed;
  inset: 0;
  z-index: 10000;
}
.system-bars {
  pointer-events: none;
}
/* The halo has the page's colour, so it shows only over a map or a photo. */
.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 6px 30px 0 42px;
  box-sizing: border-box;
  font-size: 16px;
  font-weight: 600;
  filter: drop-shadow(0 0 1px var(--background)) drop-shadow(0 0 1px var(--background))
    drop-shadow(0 0 3px var(--background));
}
/* The map and the attachment viewer ask for a light status bar while they are not covered. */
body:has(
    :is([data-testid='status-bar-shade'], [data-testid='attachment-viewer']):not(
      [style*='display: none'] *
    )
  )
  .status-bar {
  color: #fff;
  filter: none;
}
.status-bar time {
  flex: 1;
}
/* Generated content keeps the time out of the text that tests search. */
.status-bar time::before {
  content: '9:41';
}
.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  box-shadow: 0 0 0 1px color-mix(in srgb, var(--background) 45%, transparent);
}
.screen-notice {
  display: grid;
  place-content: center;
  gap: 8px;
  padding: 32px;
  background: var(--background);
  text-align: center;
}
.screen-notice strong {
  font-size: 17px;
}

import { createDragScroller } from './drag-scroller.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Picks up the first of 30 rows of 60 px, in a view that spans 400 to 800 px of the window. */
function startDrag(pointerY) {
  const scroller = createDragScroller();
  const scrollTo = jest.fn();
  const onMove = jest.fn();
  const measureInWindow = (onMeasure) => onMeasure(0, 400, 390, 400);
  scroller.attachView({ scrollTo, getNativeScrollRef: () => ({ measureInWindow }) });
  scroller.setContentHeight(1800);
  scroller.startDrag({ pointerY, minOffsetY: 0, maxOffsetY: 1740, onMove });
  return { scroller, scrollTo, onMove };
}

test('carries a row to the end of a long list while the pointer rests at the edge', () => {
  const { scroller, scrollTo, onMove } = startDrag(430);

  scroller.movePointer(800);
  jest.advanceTimersByTime(5000);

  expect(onMove).toHaveBeenLastCalledWith(1740);
  expect(scrollTo.mock.lastCall[0].y).toBeGreaterThanOrEqual(1370);
});

test('does not scroll when a row is picked up at the edge', () => {
  const { scrollTo } = startDrag(790);

  jest.advanceTimersByTime(1000);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('stops scrolling when the row is dropped', () => {
  const { scroller, scrollTo } = startDrag(430);
  scroller.movePointer(800);

  scroller.stopDrag();
  jest.advanceTimersByTime(1000);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('keeps the row in view when the pointer goes below the list', () => {
  const { scroller, onMove } = startDrag(430);

  scroller.movePointer(1000);

  expect(430 + onMove.mock.lastCall[0]).toBeLessThan(800);
});

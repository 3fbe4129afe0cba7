import type { ScrollViewInstance } from 'react-native';

/** The list scrolls while the pointer is within this distance of its top or bottom. */
const EDGE_HEIGHT = 56;

const MAX_SPEED_PX_PER_MS = 0.7;

interface DragOptions {
  /** In window coordinates, which moving the row does not affect. */
  pointerY: number;
  minOffsetY: number;
  maxOffsetY: number;
  /** Receives the distance dragged within the content: the pointer's travel plus the scrolling. */
  onMove: (offsetY: number) => void;
}

/** Follows a drag inside a scroll view, and scrolls the view while the pointer is near an edge. */
export interface DragScroller {
  attachView: (view: ScrollViewInstance | null) => void;
  setContentHeight: (height: number) => void;
  setScrollY: (scrollY: number) => void;
  startDrag: (options: DragOptions) => void;
  movePointer: (pointerY: number) => void;
  stopDrag: () => void;
}

function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function createDragScroller(): DragScroller {
  let view: ScrollViewInstance | null = null;
  let viewport: { top: number; height: number } | null = null;
  let contentHeight = 0;
  let scrollY = 0;
  let pointerY = 0;
  let drag: (DragOptions & { scrollY: number }) | null = null;
  let frameId = 0;

  /** The row stays in view when the pointer leaves the list, and scrolling carries it on. */
  function getOffsetY(): number {
    if (drag === null) return 0;
    const top = viewport ? viewport.top + EDGE_HEIGHT / 2 : -Infinity;
    const bottom = viewport ? viewport.top + viewport.height - EDGE_HEIGHT / 2 : Infinity;
    const rowY = clamp(pointerY, Math.min(top, drag.pointerY), Math.max(bottom, drag.pointerY));
    return rowY - drag.pointerY + scrollY - drag.scrollY;
  }

  function reportMove(): void {
    drag?.onMove(clamp(getOffsetY(), drag.minOffsetY, drag.maxOffsetY));
  }

  /** Returns the speed from -1 (up) to 1 (down). Picking up a row at an edge does not scroll. */
  function getScrollRate(): number {
    if (drag === null || viewport === null) return 0;
    const topDepth = Math.min(viewport.top + EDGE_HEIGHT, drag.pointerY) - pointerY;
    if (topDepth > 0 && getOffsetY() > drag.minOffsetY) return -Math.min(1, topDepth / EDGE_HEIGHT);
    const bottomEdge = viewport.top + viewport.height - EDGE_HEIGHT;
    const bottomDepth = pointerY - Math.max(bottomEdge, drag.pointerY);
    return getOffsetY() < drag.maxOffsetY ? clamp(bottomDepth / EDGE_HEIGHT, 0, 1) : 0;
  }

  function scheduleScroll(previousTimeMs: number | null): void {
    frameId = requestAnimationFrame((timeMs) => {
      const distance =
        getScrollRate() * MAX_SPEED_PX_PER_MS * (timeMs - (previousTimeMs ?? timeMs));
      if (distance !== 0 && viewport !== null) {
        scrollY = clamp(scrollY + distance, 0, contentHeight - viewport.height);
        view?.scrollTo({ y: scrollY, animated: false });
        reportMove();
      }
      scheduleScroll(timeMs);
    });
  }

  function stopDrag(): void {
    cancelAnimationFrame(frameId);
    drag = null;
  }

  return {
    attachView(nextView) {
      view = nextView;
      if (view === null) stopDrag();
    },
    setContentHeight(height) {
      contentHeight = height;
    },
    setScrollY(nextScrollY) {
      // During a drag, scroll events lag behind the position that was last set.
      if (drag === null) scrollY = nextScrollY;
    },
    startDrag(options) {
      stopDrag();
      drag = { ...options, scrollY };
      pointerY = options.pointerY;
      view?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
        viewport = { top, height };
      });
      scheduleScroll(null);
    },
    movePointer(nextPointerY) {
      pointerY = nextPointerY;
      reportMove();
    },
    stopDrag,
  };
}

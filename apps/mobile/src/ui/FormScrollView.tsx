import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollViewInstance, ScrollViewProps, ViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { InvalidInputRefContext } from './invalid-inputs.ts';
import { PAGE_CONTENT_STYLE } from './Page.tsx';
import { DragScrollView } from './reorder/DragScrollView.tsx';
import { SPACE } from './tokens.ts';

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'children'
> {
  /** The number of attempts to submit the form. */
  submitCount: number;
}

function measureTop(view: ViewInstance, content: ViewInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}

/** A form's scrolling content. Each attempt to submit scrolls to the first input with an error. */
export function FormScrollView({ submitCount, ...scrollProps }: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [invalidViews] = useState(() => new Set<ViewInstance>());
  const animated = !useReducedMotion();

  const registerInvalidView = useCallback(
    (view: ViewInstance) => {
      invalidViews.add(view);
      return () => void invalidViews.delete(view);
    },
    [invalidViews],
  );

  useEffect(() => {
    const content = scrollRef.current?.getInnerViewRef();
    if (!content || invalidViews.size === 0) return;
    void Promise.all([...invalidViews].map((view) => measureTop(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.min(...tops) - SPACE.sm, animated }),
    );
  }, [submitCount, invalidViews, animated]);

  return (
    <InvalidInputRefContext value={registerInvalidView}>
      <DragScrollView contentContainerStyle={PAGE_CONTENT_STYLE} {...scrollProps} ref={scrollRef} />
    </InvalidInputRefContext>
  );
}

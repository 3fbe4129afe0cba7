import { calculateBounds, unionBounds } from '@offline-mapper/core/geo/bounds.ts';
import { useMemo, useRef, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useIsSlow } from '../../../hooks/use-is-slow.ts';
import { useMapLayerGroup, useMapState, useMapStore } from '../../../map/map-context.ts';
import { buildSearchResultGroup } from '../../../map/style/search-results.ts';
import { useMapModeActions } from '../../../state/app-context.ts';
import { createStylesHook } from '../../../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SIZE } from '../../../ui/tokens.ts';
import { useFeatureTap } from '../feature-card/use-feature-tap.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { ResultList } from './ResultList.tsx';
import { SearchBar } from './SearchBar.tsx';
import { NoResults, SearchFailure, SearchIntroduction, SearchProgress } from './SearchMessages.tsx';
import { useSearch, type SearchOutcome } from './use-search.ts';

/** The panel keeps one height, so that it does not jump with every letter. */
const PANEL_HEIGHT_FRACTION = 0.52;

/** Lists the matches of a text below the map, and marks them on it. */
export function SearchMode(): ReactNode {
  const styles = useStyles();
  const mapStore = useMapStore();
  const { resetMode } = useMapModeActions();
  const { text, setText, outcome, error, retry } = useSearch();
  const isSlow = useIsSlow(error === null && outcome?.text !== text.trim());
  const panelHeight = useMapState(({ size }) =>
    size.width > size.height ? size.height : size.height * PANEL_HEIGHT_FRACTION,
  );
  /** The outcome that "Show on map" fitted. It is fitted again once the keyboard has closed. */
  const fittedOutcomeRef = useRef<SearchOutcome>(null);
  const positions = useMemo(
    () =>
      outcome
        ? [
            ...outcome.typedPositions,
            ...outcome.results.flatMap(({ position }) => (position ? [position] : [])),
          ]
        : [],
    [outcome],
  );
  useFeatureTap();
  useMapLayerGroup(
    'tool',
    useMemo(() => buildSearchResultGroup(positions), [positions]),
  );

  function fitResults(): void {
    const bounds = unionBounds(positions.map((position) => calculateBounds([position])));
    if (bounds) mapStore.getState().showBounds(bounds);
  }

  function showAllResults(): void {
    fittedOutcomeRef.current = outcome ?? null;
    Keyboard.dismiss();
    fitResults();
  }

  function renderContent(): ReactNode {
    if (error !== null) return <SearchFailure error={error} onRetry={retry} />;
    if (text.trim() === '') return <SearchIntroduction />;
    if (isSlow) return <SearchProgress />;
    if (outcome === undefined) return null;
    if (outcome.text === '') return <SearchIntroduction />;
    if (outcome.results.length + outcome.typedPositions.length === 0) {
      return <NoResults outcome={outcome} />;
    }
    return (
      <ResultList outcome={outcome} onShowAll={positions.length > 0 ? showAllResults : null} />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      {/* The layout is positioned absolutely, so it would ignore the padding of its own parent. */}
      <View style={styles.aboveKeyboard}>
        <ModeLayout
          top={<SearchBar text={text} onChangeText={setText} onClose={resetMode} />}
          onFreeAreaChange={() => fittedOutcomeRef.current === outcome && fitResults()}
          sheet={
            <View style={[styles.panel, { height: panelHeight }]}>
              <View style={styles.panelContent}>{renderContent()}</View>
            </View>
          }
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    root: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: SIZE.maxContentWidth,
      alignSelf: 'center',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    panelContent: {
      flex: 1,
      overflow: 'hidden',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
    },
  }),
);

import Crosshair from 'lucide-react-native/icons/crosshair';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useMapState } from '../../../map/map-context.ts';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { LoadFailure } from '../../../ui/LoadFailure.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { SkeletonRows } from '../../../ui/Skeleton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import type { SearchOutcome } from './use-search.ts';

function MessageScrollView({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.lg);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

export function SearchIntroduction(): ReactNode {
  const example = useFormatter().formatPosition(useMapState((state) => state.settledCamera.center));
  return (
    <MessageScrollView>
      <Text role="heading" variant="title">
        Search this project
      </Text>
      <ListRow
        isFlush
        title="Features"
        subtitle="By name or any value in their form"
        leading={<IconDisc icon={MapPin} />}
      />
      <ListRow
        isFlush
        title="Layers, tracks, marks, bookmarks"
        subtitle="By name or text"
        leading={<IconDisc icon={Layers} />}
      />
      <ListRow
        isFlush
        title="Coordinates"
        subtitle={`Degrees, UTM, MGRS or a geo: link, like ${example}`}
        leading={<IconDisc icon={Crosshair} />}
      />
    </MessageScrollView>
  );
}

export function SearchProgress(): ReactNode {
  return (
    <MessageScrollView>
      <Text variant="captionStrong" color="textSecondary">
        Searching…
      </Text>
      <SkeletonRows label="Loading results" rowCount={4} isFlush />
    </MessageScrollView>
  );
}

export function NoResults({ outcome }: { outcome: SearchOutcome }): ReactNode {
  const { text, coordinates } = outcome;
  const hasInvalidCoordinates = !coordinates.isValid && coordinates.reason !== 'unrecognized';
  return (
    <MessageScrollView>
      <ListRow
        isFlush
        title={`Nothing found for “${text}”`}
        subtitle="Check the spelling, or try fewer letters."
        leading={<IconDisc icon={SearchX} />}
      />
      {hasInvalidCoordinates && (
        <Notice
          tone="neutral"
          title="Looking for coordinates?"
          detail="Write the latitude (up to 90) and then the longitude (up to 180), like 47.5012, 10.0034."
        />
      )}
    </MessageScrollView>
  );
}

interface SearchFailureProps {
  error: unknown;
  onRetry: () => void;
}

export function SearchFailure(props: SearchFailureProps): ReactNode {
  return (
    <MessageScrollView>
      <LoadFailure title="The search didn’t finish." {...props} />
    </MessageScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, paddingTop: SPACE.lg + SPACE.xs, gap: SPACE.sm },
});

import Crosshair from 'lucide-react-native/icons/crosshair';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useMapState } from '../../../map/map-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import type { SearchOutcome } from './use-search.ts';

function MessageScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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

export function NoResults({
  outcome: { text, coordinates },
}: {
  outcome: SearchOutcome;
}): ReactNode {
  const hasInvalidCoordinates = !coordinates.isValid && coordinates.reason !== 'unrecognized';
  return (
    <MessageScrollView>
      <ListRow
        isFlush
        title={`Nothing found for “${text}”`}
        subtitle="Check the spelling, or type only the start of a word."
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

export function SearchFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <MessageScrollView>
      <Notice
        tone="danger"
        title="Search didn’t work"
        detail="The project couldn’t be read just now. Nothing was changed."
      />
      <Button label="Try again" variant="primary" onPress={onRetry} />
    </MessageScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, paddingTop: SPACE.lg + SPACE.xs, gap: SPACE.sm },
});

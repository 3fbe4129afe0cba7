import { formatDecimalDegrees } from '@offline-mapper/core/geo/coordinate-text.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Scan from 'lucide-react-native/icons/scan';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import { usePositionActions } from '../position/use-position-actions.ts';
import { DistanceLabel } from './DistanceLabel.tsx';

/** In the order of the candidates of an ambiguous UTM text. */
const CANDIDATE_TITLES = ['Band S, north of the equator', 'Southern hemisphere'];

interface TypedPositionsProps {
  /** One position, or the two that an ambiguous UTM text can mean. */
  positions: readonly Position[];
  onOpen: (position: Position) => void;
}

/** Offers what can be done at typed coordinates. Of two readings the user first picks one. */
export function TypedPositions({ positions, onOpen }: TypedPositionsProps): ReactNode {
  const formatter = useFormatter();
  const { navigateTo, addPointAt } = usePositionActions();
  const isAmbiguous = positions.length > 1;
  return (
    <View style={styles.container}>
      {isAmbiguous && (
        <Notice
          tone="warning"
          title="This can mean two places"
          detail="In UTM, “S” is a band or the southern hemisphere. Choose the one you mean."
        />
      )}
      {positions.map((position, index) => (
        <Fragment key={index}>
          <ListRow
            isFlush
            title={(isAmbiguous && CANDIDATE_TITLES[index]) || formatter.formatPosition(position)}
            subtitle={isAmbiguous ? formatDecimalDegrees(position) : 'Coordinates'}
            leading={<IconDisc icon={Crosshair} />}
            trailing={<DistanceLabel position={position} />}
            onPress={() => onOpen(position)}
          />
          {!isAmbiguous && (
            <>
              <Button
                label="Go there"
                icon={Scan}
                variant="primary"
                onPress={() => onOpen(position)}
              />
              <ButtonRow>
                <Button label="Navigate" icon={Navigation} onPress={() => navigateTo(position)} />
                <Button label="Add point" icon={MapPinPlus} onPress={() => addPointAt(position)} />
              </ButtonRow>
            </>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.sm },
});

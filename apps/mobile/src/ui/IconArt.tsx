import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContourArt } from './ContourArt.tsx';
import type { IconComponent } from './Icon.tsx';
import { IconDisc } from './IconDisc.tsx';
import { useColors } from './theme.ts';
import { useIsScreenLow } from './use-is-screen-low.ts';

const MAX_HEIGHT = 272;

/** The contour lines shrink with the picture, and the large disc would hide most of them. */
const MIN_HEIGHT_FOR_LARGE_DISC = 200;

interface IconArtProps {
  icon: IconComponent;
  isFailure?: boolean;
}

/** An icon on contour lines, which takes a column's spare height. A low screen has none to spare. */
export function IconArt({ icon, isFailure }: IconArtProps): ReactNode {
  const colors = useColors();
  const [height, setHeight] = useState(MAX_HEIGHT);
  if (useIsScreenLow()) return null;
  return (
    <View style={styles.art} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ContourArt color={colors.textSecondary} />
      <IconDisc
        icon={icon}
        size={height < MIN_HEIGHT_FOR_LARGE_DISC ? 44 : 66}
        color={isFailure ? 'surface' : 'onAccent'}
        background={isFailure ? 'danger' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  art: {
    flexGrow: 1,
    minHeight: 120,
    maxHeight: MAX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

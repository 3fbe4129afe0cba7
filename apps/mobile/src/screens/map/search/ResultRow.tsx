import { getFeatureColor } from '@offline-mapper/core/model/layer.ts';
import type { HighlightedText } from '@offline-mapper/core/search/highlight.ts';
import type { SearchResult } from '@offline-mapper/core/search/search-project.ts';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Layers from 'lucide-react-native/icons/layers';
import Route from 'lucide-react-native/icons/route';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { formatFeatureName } from '../../../text/features.ts';
import { describeLayerContent } from '../../../text/layers.ts';
import { joinQuantity, type Formatter } from '../../../text/quantities.ts';
import type { IconComponent } from '../../../ui/Icon.tsx';
import { ColorTile, GEOMETRY_ICONS } from '../../../ui/LayerTile.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useColors } from '../../../ui/theme.ts';
import { FONT_FAMILY, LIGHT_COLORS, MAP_COLORS, SPACE } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { formatFeatureSubtitle } from '../feature-card/feature-text.ts';
import { DistanceLabel } from './DistanceLabel.tsx';

interface Appearance {
  icon: IconComponent;
  color: string;
  /** The result's layer, or its kind. */
  origin: string;
}

function getAppearance(result: SearchResult, formatter: Formatter): Appearance {
  switch (result.kind) {
    case 'feature': {
      const { layer, feature } = result;
      return {
        icon: GEOMETRY_ICONS[layer.geometryType],
        color: getFeatureColor(layer, feature.attributes[layer.colorFieldId ?? '']),
        origin: formatFeatureSubtitle(feature, layer),
      };
    }
    case 'layer':
      return {
        icon: Layers,
        color: result.layer.color,
        origin: `Layer · ${describeLayerContent(result.layer, formatter)}`,
      };
    case 'track':
      return {
        icon: Route,
        color: MAP_COLORS.track,
        origin: `Track · ${joinQuantity(formatter.formatDistance(result.track.distanceM))}`,
      };
    case 'mark':
      return { icon: Type, color: MAP_COLORS.unfinished, origin: 'Mark' };
    case 'bookmark':
      return { icon: Bookmark, color: LIGHT_COLORS.textSecondary, origin: 'Bookmark' };
  }
}

/** Goes inside a `Text`, whose size it takes. */
function MatchedText({ text, ranges }: HighlightedText): ReactNode {
  const colors = useColors();
  return (
    <>
      {text.slice(0, ranges[0]?.start)}
      {ranges.flatMap(({ start, end }, index) => [
        <NativeText key={start} style={[styles.match, { color: colors.text }]}>
          {text.slice(start, end)}
        </NativeText>,
        text.slice(end, ranges[index + 1]?.start),
      ])}
    </>
  );
}

export function ResultRow({
  result,
  onPress,
}: {
  result: SearchResult;
  onPress: () => void;
}): ReactNode {
  const { icon, color, origin } = getAppearance(result, useFormatter());
  const match = <MatchedText {...result.match} />;
  const isValueMatch = result.kind === 'feature' && result.field !== null;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ColorTile icon={icon} color={color} />
      <View style={styles.texts}>
        <Text numberOfLines={2}>
          {isValueMatch ? formatFeatureName(result.layer, result.feature.attributes) : match}
        </Text>
        {result.field && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {result.field.label}: {match}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {origin}
        </Text>
      </View>
      {result.position && <DistanceLabel position={result.position} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  match: { fontFamily: FONT_FAMILY.bold },
});

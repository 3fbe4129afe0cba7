import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/use-back-button.ts';
import { joinQuantity, type Quantity } from '../../text/quantities.ts';
import { TONES } from '../../ui/Badge.tsx';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Measurement } from '../../ui/Measurement.tsx';
import { TONE_ICONS } from '../../ui/Notice.tsx';
import { useIsLargeText } from '../../ui/primitives.ts';
import { Text } from '../../ui/Text.tsx';
import { createStylesHook, useColors } from '../../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SPACE } from '../../ui/tokens.ts';
import { useMapState } from '../map-context.ts';

/** On a lower map, such as a phone on its side, the figures share the title's row. */
const MIN_STACKED_MAP_HEIGHT = 480;

/** On a narrower map, or with large text, a larger main figure would push the others into a second row. */
const MIN_MAIN_FIGURE_MAP_WIDTH = 360;

export interface Figure {
  label: string;
  quantity: Quantity;
  /** A panel has at most one main figure, which is set larger. */
  isMain?: boolean;
}

export interface PanelNote {
  tone: 'neutral' | 'warning' | 'danger';
  text: string;
  /** Defaults to the tone's icon. */
  icon?: IconComponent;
}

function NoteRow({ tone, text, icon = TONE_ICONS[tone] }: PanelNote): ReactNode {
  const styles = useStyles();
  const { background, foreground } = TONES[tone];
  return (
    <View
      role={tone === 'neutral' ? 'status' : 'alert'}
      aria-live="polite"
      style={[styles.note, { backgroundColor: useColors()[background] }]}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <Text
        variant={tone === 'neutral' ? 'caption' : 'captionStrong'}
        color={foreground}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

interface DrawingPanelProps {
  title: string;
  leading: ReactNode;
  /** Stands before the close button. */
  action?: ReactNode;
  figures: readonly Figure[];
  note: PanelNote | null;
  closeLabel: string;
  /** Called by the close button and the back button. */
  onClose: () => void;
}

/** The card at the top of a drawing mode, with its live figures and one hint or warning. */
export function DrawingPanel({
  title,
  leading,
  action,
  figures,
  note,
  closeLabel,
  onClose,
}: DrawingPanelProps): ReactNode {
  const styles = useStyles();
  const isStacked = useMapState((state) => state.size.height >= MIN_STACKED_MAP_HEIGHT);
  const isWide = useMapState((state) => state.size.width >= MIN_MAIN_FIGURE_MAP_WIDTH);
  const isLargeText = useIsLargeText();
  const mainSize = isStacked && isWide && !isLargeText ? 'medium' : 'small';
  useBackButton(onClose);

  const figureViews = figures.map(({ label, quantity, isMain }) => (
    <View
      key={label}
      accessible
      role="group"
      aria-label={`${label}: ${joinQuantity(quantity).trim()}`}
    >
      <Measurement label={label} quantity={quantity} size={isMain ? mainSize : 'small'} />
    </View>
  ));
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        {leading}
        <Text
          role="heading"
          variant={isStacked ? 'heading' : 'captionStrong'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {title}
        </Text>
        {!isStacked && <View style={styles.inlineFigures}>{figureViews}</View>}
        {action}
        <IconButton icon={X} label={closeLabel} variant="muted" onPress={onClose} />
      </View>
      {isStacked && figures.length > 0 && <View style={styles.figures}>{figureViews}</View>}
      {note && <NoteRow {...note} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    panel: {
      padding: SPACE.sm,
      gap: SPACE.xs,
      borderRadius: RADIUS.card + SPACE.xs,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.sm },
    text: { flex: 1 },
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      columnGap: SPACE.lg + SPACE.xs,
      marginTop: -SPACE.xs,
      paddingHorizontal: SPACE.sm,
      paddingBottom: SPACE.xs,
    },
    inlineFigures: { flexShrink: 1, flexDirection: 'row', gap: SPACE.md },
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.button,
    },
  }),
);

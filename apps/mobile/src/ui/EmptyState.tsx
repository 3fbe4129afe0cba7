import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ContourArt } from './ContourArt.tsx';
import type { IconComponent } from './Icon.tsx';
import { IconDisc } from './IconDisc.tsx';
import { useFontScale } from './primitives.ts';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';
import { SPACE } from './tokens.ts';
import { useIsScreenLow } from './use-is-screen-low.ts';

const MAX_MESSAGE_WIDTH = 320;

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message: string;
  isFailure?: boolean;
}

/** Fills a page that has nothing to list. */
export function EmptyState({ icon, title, message, isFailure }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  const isScreenLow = useIsScreenLow();
  return (
    <ScrollView contentContainerStyle={styles.container}>
      {!isScreenLow && (
        <View style={styles.art}>
          <ContourArt color={colors.textSecondary} />
          <IconDisc
            icon={icon}
            size={66}
            color={isFailure ? 'danger' : 'onAccent'}
            background={isFailure ? 'dangerSurface' : 'accent'}
          />
        </View>
      )}
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.6} isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}>
        {message}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  art: {
    alignSelf: 'stretch',
    flexGrow: 1,
    minHeight: 120,
    maxHeight: 272,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

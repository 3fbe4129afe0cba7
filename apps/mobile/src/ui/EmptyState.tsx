import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { IconComponent } from './Icon.tsx';
import { IconArt } from './IconArt.tsx';
import { useFontScale } from './primitives.ts';
import { Text } from './Text.tsx';
import { SPACE } from './tokens.ts';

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
  const fontScale = useFontScale();
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <IconArt icon={icon} isFailure={isFailure} />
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
});

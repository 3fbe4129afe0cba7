import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './Icon.tsx';
import { IconArt } from './IconArt.tsx';
import { useFontScale } from './primitives.ts';
import { Text } from './Text.tsx';
import { SPACE } from './tokens.ts';

const MAX_MESSAGE_WIDTH = 344;

export interface ExplanationProps {
  /** Without it there is no picture. */
  icon?: IconComponent;
  title: string;
  /** Says what to do next. */
  message: string;
  isFailure?: boolean;
}

/** A picture, a title and a message, centred in a column's spare height. `children` follow them. */
export function Explanation({
  icon,
  title,
  message,
  isFailure,
  children,
}: ExplanationProps & { children?: ReactNode }): ReactNode {
  const maxWidth = MAX_MESSAGE_WIDTH * useFontScale();
  return (
    <View style={styles.column}>
      {icon && <IconArt icon={icon} isFailure={isFailure} />}
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.6} isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={[styles.message, { maxWidth }]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
  message: { width: '100%', alignSelf: 'center' },
});

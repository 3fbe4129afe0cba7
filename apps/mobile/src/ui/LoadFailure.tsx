import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../text/errors.ts';
import { Button } from './Button.tsx';
import { Notice } from './Notice.tsx';
import { SPACE } from './tokens.ts';

interface LoadFailureProps {
  /** Names what is missing, such as "The chart didn’t load." */
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces a part of a page or a sheet whose content could not be read. */
export function LoadFailure({ title, error, onRetry }: LoadFailureProps): ReactNode {
  return (
    <View style={styles.container}>
      <Notice tone="danger" title={title} detail={describeError(error).detail} />
      <Button label="Try again" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.sm } });

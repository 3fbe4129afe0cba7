import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Explanation, type ExplanationProps } from '../../ui/Explanation.tsx';
import { PageFrame } from '../../ui/PageFrame.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { SPACE } from '../../ui/tokens.ts';

/** On a lower screen the picture would push the buttons out of view. */
const MIN_HEIGHT_FOR_ART = 700;

interface RecoveryPageProps extends ExplanationProps {
  /** Null unless an action failed. */
  error: unknown;
  /** They scroll with the page, so that on a short screen they never hide what they do. */
  buttons: ReactNode;
  /** List rows. */
  children: ReactNode;
}

/** One step of recovering from a damaged database. It needs neither storage nor navigation. */
export function RecoveryPage({
  icon,
  error,
  buttons,
  children,
  ...explanationProps
}: RecoveryPageProps): ReactNode {
  const hasArt = useWindowDimensions().height >= MIN_HEIGHT_FOR_ART;
  return (
    <PageFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <Explanation {...explanationProps} icon={hasArt ? icon : undefined}>
          <RowGroup style={styles.rows}>{children}</RowGroup>
        </Explanation>
        <ErrorNotice error={error} />
        {buttons}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.md },
  rows: { marginTop: SPACE.sm },
});

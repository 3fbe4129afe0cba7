import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import type { IconComponent } from '../../ui/Icon.tsx';
import { IconArt } from '../../ui/IconArt.tsx';
import { PageFrame } from '../../ui/PageFrame.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/tokens.ts';

/** On a lower screen the picture would push the buttons out of view. */
const MIN_HEIGHT_FOR_ART = 700;

interface RecoveryPageProps {
  icon: IconComponent;
  isFailure?: boolean;
  title: string;
  message: string;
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
  isFailure,
  title,
  message,
  error,
  buttons,
  children,
}: RecoveryPageProps): ReactNode {
  const hasArt = useWindowDimensions().height >= MIN_HEIGHT_FOR_ART;
  return (
    <PageFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.explanation}>
          {hasArt && <IconArt icon={icon} isFailure={isFailure} />}
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.6} isCentered>
            {title}
          </Text>
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
          <RowGroup style={styles.rows}>{children}</RowGroup>
        </View>
        <ErrorNotice error={error} />
        {buttons}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.md },
  explanation: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
  rows: { marginTop: SPACE.sm },
});

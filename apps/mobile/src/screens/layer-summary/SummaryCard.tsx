import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/tokens.ts';

interface SummaryCardProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  children: ReactNode;
}

export function SummaryCard({ title, subtitle, leading, children }: SummaryCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

/** Spreads `Measurement`s over a row, and wraps when they need the room. */
export function FigureRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.figures}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xxl, rowGap: SPACE.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Divider } from '../../../ui/RowGroup.tsx';
import { Switch, SwitchRow } from '../../../ui/Switch.tsx';
import { SIZE, SPACE } from '../../../ui/tokens.ts';

interface FixedRowProps {
  title: string;
  subtitle: string;
  tile: ReactNode;
  isVisible: boolean;
  onChange: (isVisible: boolean) => void;
  /** Without it, the whole row is the switch. */
  onPress?: () => void;
}

/** A row of the Layer Manager that can be hidden but not reordered. It aligns with the layers. */
export function FixedRow({
  title,
  subtitle,
  tile,
  isVisible,
  onChange,
  onPress,
}: FixedRowProps): ReactNode {
  const rowProps = { title, subtitle, leading: tile, isFlush: true };
  return (
    <View style={styles.frame}>
      <Divider />
      <View style={styles.content}>
        <View style={styles.summary}>
          {onPress ? (
            <ListRow {...rowProps} onPress={onPress} />
          ) : (
            <SwitchRow {...rowProps} isOn={isVisible} onChange={onChange} />
          )}
        </View>
        {onPress && <Switch label={`Show ${title}`} isOn={isVisible} onChange={onChange} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SIZE.touchTarget - SPACE.lg,
    paddingVertical: 2,
  },
  summary: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../ui/RowGroup.tsx';
import { SwitchRow } from '../../../ui/Switch.tsx';
import { SIZE, SPACE } from '../../../ui/tokens.ts';

interface FixedRowProps {
  title: string;
  subtitle: string;
  tile: ReactNode;
  isVisible: boolean;
  onChange: (isVisible: boolean) => void;
}

/** A row of the Layer Manager that can be hidden but not reordered. It aligns with the layers. */
export function FixedRow({ title, subtitle, tile, isVisible, onChange }: FixedRowProps): ReactNode {
  return (
    <View style={styles.frame}>
      <Divider />
      <View style={styles.content}>
        <SwitchRow
          isFlush
          title={title}
          subtitle={subtitle}
          leading={tile}
          isOn={isVisible}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.lg },
  content: { paddingLeft: SIZE.touchTarget - SPACE.lg, paddingVertical: 2 },
});

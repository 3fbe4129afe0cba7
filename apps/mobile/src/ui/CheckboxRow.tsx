import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { ListRow, type ListRowProps } from './ListRow.tsx';
import { createStylesHook } from './theme.ts';

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} color="background" size={18} />}
    </View>
  );
}

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'isFlush'
> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={<CheckboxMark isChecked={isChecked} />}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 7,
      borderWidth: 1.5,
      borderColor: colors.inputBorder,
    },
    checkedBox: { backgroundColor: colors.text, borderColor: colors.text },
  }),
);

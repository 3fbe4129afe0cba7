import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSheets } from '../state/app-context.ts';
import type { IconComponent } from './Icon.tsx';
import { IconDisc } from './IconDisc.tsx';
import { ListRow } from './ListRow.tsx';
import { Sheet } from './Sheet.tsx';

export interface MenuItem {
  icon: IconComponent;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Runs after the menu has closed. */
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
}

export function MenuSheet({ title, subtitle, items }: MenuSheetProps): ReactNode {
  const { hideSheet } = useSheets();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <View>
        {items.map(({ icon, label, detail, isDestructive, isDisabled, onPress }) => (
          <ListRow
            key={label}
            isFlush
            title={label}
            subtitle={detail}
            titleColor={isDestructive ? 'danger' : 'text'}
            isDisabled={isDisabled}
            leading={
              <IconDisc
                icon={icon}
                color={isDestructive ? 'danger' : 'text'}
                background={isDestructive ? 'dangerSurface' : 'surfaceMuted'}
              />
            }
            onPress={() => {
              hideSheet();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

import { isDamaged, watchDamage } from '@offline-mapper/core/storage/damage.ts';
import DatabaseX from 'lucide-react-native/icons/database-x';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useBackButton } from '../../hooks/use-back-button.ts';
import { useAppContext, useStorage } from '../../state/app-context.ts';
import type { ToastContent } from '../../state/toast-store.ts';
import { Card } from '../../ui/Card.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { DamagedDataScreen } from './DamagedDataScreen.tsx';

interface DamageGuardProps {
  onRestored: (toast: ToastContent) => void;
  children: ReactNode;
}

/** Shows the recovery screen again. Null while no damage has been found. */
const ShowRecoveryContext = createContext<(() => void) | null>(null);

function BackButtonHandler({ onPress }: { onPress: () => void }): null {
  useBackButton(onPress);
  return null;
}

function DamageOverlay({
  onRestored,
  onDecline,
}: Pick<DamageGuardProps, 'onRestored'> & { onDecline: () => void }): ReactNode {
  const { storage, sheetStore } = useAppContext();
  const sheetId = useStore(sheetStore, ({ sheet }) => sheet?.id);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={StyleSheet.absoluteFill}>
      {/* The newest handler wins, and the failed write opens its sheet after this screen. */}
      <BackButtonHandler key={sheetId} onPress={onDecline} />
      <DamagedDataScreen storage={storage} onRestored={onRestored} onDecline={onDecline} />
    </View>
  );
}

/**
 * Covers `children` with the recovery screen when the open database turns out to be damaged. They
 * stay mounted, so a recording goes on and a form keeps its input.
 */
export function DamageGuard({ onRestored, children }: DamageGuardProps): ReactNode {
  const storage = useStorage();
  const hasDamage = useSyncExternalStore(
    useCallback((onChange) => watchDamage(storage, onChange), [storage]),
    () => isDamaged(storage),
  );
  const [isDeclined, setIsDeclined] = useState(false);
  const isCovered = hasDamage && !isDeclined;
  return (
    <ShowRecoveryContext value={hasDamage ? () => setIsDeclined(false) : null}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && <DamageOverlay onRestored={onRestored} onDecline={() => setIsDeclined(true)} />}
    </ShowRecoveryContext>
  );
}

/** Leads back to the recovery screen after "Not now". Renders nothing without damage. */
export function DamageRow(): ReactNode {
  const showRecovery = use(ShowRecoveryContext);
  if (showRecovery === null) return null;
  return (
    <Card>
      <LinkRow
        leading={<IconDisc icon={DatabaseX} color="danger" background="dangerSurface" />}
        title="Some data is damaged"
        subtitle="See how to get it back"
        onPress={showRecovery}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

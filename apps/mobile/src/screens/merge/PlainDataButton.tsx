import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { QuietButton } from './QuietButton.tsx';

/** Sends a project file through the import of any other GeoPackage. */
export function PlainDataButton({ onPress }: { onPress: () => void }): ReactNode {
  return <QuietButton label="Import its layers as plain data" icon={Layers} onPress={onPress} />;
}

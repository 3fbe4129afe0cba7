import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLowSpaceWarning } from '../hooks/use-low-space-warning.tsx';
import type { VisualMediaKind } from '../services/media.ts';
import { useSheets, useToasts } from '../state/app-context.ts';
import { Icon, type IconComponent } from '../ui/Icon.tsx';
import { MenuSheet } from '../ui/MenuSheet.tsx';
import { useFontScale } from '../ui/primitives.ts';
import { Text } from '../ui/Text.tsx';
import { useColors } from '../ui/theme.ts';
import { RADIUS, SPACE } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';
import type { DraftMediaStore } from './draft-media-store.ts';
import { useMediaPermission } from './use-media-permission.tsx';

const CAPTURE_ITEMS = {
  photo: { icon: Camera, label: 'Take a photo' },
  video: { icon: Video, label: 'Record a video' },
};

interface ToolButtonProps {
  icon: IconComponent;
  label: string;
  isDisabled: boolean;
  /** Greys the button out. Pressing it then explains why. */
  isDenied?: boolean;
  onPress: () => void;
}

function ToolButton({ icon, label, isDenied, ...touchableProps }: ToolButtonProps): ReactNode {
  const backgroundColor = useColors().surfaceMuted;
  const minWidth = 66 * useFontScale();
  const color = isDenied ? 'textSecondary' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, { backgroundColor, minWidth }]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The four ways to add an attachment. */
export function AttachmentButtons({ mediaStore }: { mediaStore: DraftMediaStore }): ReactNode {
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const camera = useMediaPermission('camera');
  const microphone = useMediaPermission('microphone');
  const confirmSpace = useLowSpaceWarning();
  const isBusy = useStore(mediaStore, ({ activity }) => activity.name !== 'idle');
  const { captureMedia, pickMedia, pickDocument, recordVoice } = mediaStore.getState();

  async function openCamera(kind: VisualMediaKind): Promise<void> {
    if (!(await camera.ensureAccess())) return;
    if (kind === 'video' && !(await confirmSpace(0, 'Record anyway'))) return;
    captureMedia(kind);
  }

  async function startVoiceComment(): Promise<void> {
    Keyboard.dismiss();
    if (await microphone.ensureAccess()) recordVoice();
  }

  function showSources(kind: VisualMediaKind): void {
    const deniedProps = { icon: CameraOff, detail: 'Camera access is off' };
    showSheet(
      <MenuSheet
        title={`Add a ${kind}`}
        items={[
          {
            ...CAPTURE_ITEMS[kind],
            ...(camera.isDenied && deniedProps),
            onPress: () => void openCamera(kind).catch(showError),
          },
          { icon: Images, label: 'Choose from library', onPress: () => pickMedia(kind) },
        ]}
      />,
    );
  }

  return (
    <View style={styles.row}>
      <ToolButton
        icon={Camera}
        label="Photo"
        isDisabled={isBusy}
        onPress={() => showSources('photo')}
      />
      <ToolButton
        icon={Video}
        label="Video"
        isDisabled={isBusy}
        onPress={() => showSources('video')}
      />
      <ToolButton icon={FileText} label="Document" isDisabled={isBusy} onPress={pickDocument} />
      <ToolButton
        icon={microphone.isDenied ? MicOff : Mic}
        label="Voice"
        isDisabled={isBusy}
        isDenied={microphone.isDenied}
        onPress={() => void startVoiceComment().catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: {
    flex: 1,
    minHeight: 68,
    paddingVertical: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.input,
  },
});

import { resolveDocumentPath } from '@offline-mapper/core/storage/context.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ATTACHMENT_LABELS } from '../../attachments/attachment-text.ts';
import { useAttachmentExport } from '../../attachments/use-attachment-export.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/context.ts';
import { formatFileSize, formatNumber } from '../../text/numbers.ts';
import type { IconComponent } from '../../ui/Icon.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';
import { ScreenToast } from '../../ui/Toast.tsx';
import { SIZE, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ZoomablePhoto } from './ZoomablePhoto.tsx';

interface ViewerButtonProps {
  icon: IconComponent;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function ViewerButton({ icon, label, ...touchableProps }: ViewerButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <IconDisc icon={icon} size={SIZE.touchTarget} color="onToolbar" background="toolbarMuted" />
    </Touchable>
  );
}

/** Shows photos and plays videos on a dark screen, one at a time. */
export function AttachmentViewerScreen({
  route,
  navigation,
}: ScreenProps<'AttachmentViewer'>): ReactNode {
  const { attachments, initialIndex } = route.params;
  const services = useServices();
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().toolbar;
  const { shareAttachment } = useAttachmentExport();
  const [index, setIndex] = useState(initialIndex);
  const attachment = attachments[index];

  function moveBy(step: number): void {
    setIndex(Math.min(attachments.length - 1, Math.max(0, index + step)));
  }

  if (attachment === undefined) return null;
  const { id, kind, name, filePath, sizeBytes } = attachment;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View testID="attachment-viewer" style={[styles.fill, safeAreaStyle, { backgroundColor }]}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <ViewerButton icon={X} label="Close" onPress={navigation.goBack} />
        <View style={styles.fill}>
          <Text role="heading" variant="heading" color="onToolbar" isCentered numberOfLines={1}>
            {ATTACHMENT_LABELS[kind]}
          </Text>
          <Text variant="caption" color="onToolbarSecondary" isCentered numberOfLines={1}>
            {formatFileSize(sizeBytes)}
          </Text>
        </View>
        <ViewerButton icon={Share} label="Share" onPress={() => shareAttachment(attachment)} />
      </View>
      <View style={styles.fill}>
        {kind === 'video' ? (
          <services.VideoPlayer key={id} path={resolveDocumentPath(services, filePath)} />
        ) : (
          <ZoomablePhoto key={id} filePath={filePath} label={name} onSwipe={moveBy} />
        )}
        <View style={styles.toast}>
          <ScreenToast />
        </View>
      </View>
      {attachments.length > 1 && (
        <View style={styles.bar}>
          <ViewerButton
            icon={ChevronLeft}
            label="Previous"
            isDisabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <Text variant="bodyStrong" color="onToolbar" isCentered style={styles.fill}>
            {`${formatNumber(index + 1)} of ${formatNumber(attachments.length)}`}
          </Text>
          <ViewerButton
            icon={ChevronRight}
            label="Next"
            isDisabled={index === attachments.length - 1}
            onPress={() => moveBy(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.md,
    pointerEvents: 'box-none',
  },
});

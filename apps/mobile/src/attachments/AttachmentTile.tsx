import type { AttachmentContent } from '@offline-mapper/core/model/attachment.ts';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { formatDuration } from '../text/dates.ts';
import { formatFileSize } from '../text/numbers.ts';
import { Icon } from '../ui/Icon.tsx';
import { IconDisc } from '../ui/IconDisc.tsx';
import { Text } from '../ui/Text.tsx';
import { createStylesHook } from '../ui/theme.ts';
import { RADIUS, SIZE, SPACE } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';
import { useDisplayUri } from './use-display-uri.ts';

/** Three tiles fill the row on a phone that is 390 wide. */
const TILE_WIDTH = 114;
export const TILE_HEIGHT = 88;

function Thumbnail({ path }: { path: string }): ReactNode {
  const { value: uri } = useDisplayUri(path);
  return uri === undefined ? null : <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

function DocumentSummary({ attachment }: { attachment: AttachmentContent }): ReactNode {
  return (
    <>
      <Icon icon={FileText} />
      <Text variant="label" isCentered numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {attachment.name}
      </Text>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {formatFileSize(attachment.sizeBytes)}
      </Text>
    </>
  );
}

function MediaPreview({ attachment }: { attachment: AttachmentContent }): ReactNode {
  const styles = useStyles();
  const { kind, filePath, thumbnailPath, durationS } = attachment;
  // `Image` decodes a local photo at the size of its view.
  const picturePath = thumbnailPath ?? (kind === 'photo' ? filePath : null);
  return (
    <>
      <Icon icon={kind === 'photo' ? ImageIcon : Video} color="textSecondary" />
      {picturePath !== null && <Thumbnail key={picturePath} path={picturePath} />}
      {kind === 'video' && (
        <View style={styles.videoBadge}>
          <Icon icon={Play} color="onToolbar" size={12} />
          {durationS !== null && (
            <Text variant="label" color="onToolbar" maxFontSizeMultiplier={1.3}>
              {formatDuration(durationS)}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

/** Returns the tile's text after its name, which voice control needs in the label. */
function formatDetail({ kind, sizeBytes, durationS }: AttachmentContent): string | null {
  if (kind === 'document') return formatFileSize(sizeBytes);
  return kind === 'video' && durationS !== null ? formatDuration(durationS) : null;
}

interface AttachmentTileProps {
  attachment: AttachmentContent;
  /** For screen readers, such as "photo 2". */
  name: string;
  onOpen: () => void;
  onRemove?: () => void;
}

/** A photo, a video or a document. */
export function AttachmentTile({
  attachment,
  name,
  onOpen,
  onRemove,
}: AttachmentTileProps): ReactNode {
  const styles = useStyles();
  const detail = formatDetail(attachment);
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={detail === null ? `Open ${name}` : `Open ${name}, ${detail}`}
        onPress={onOpen}
        style={styles.tile}
      >
        {attachment.kind === 'document' ? (
          <DocumentSummary attachment={attachment} />
        ) : (
          <MediaPreview attachment={attachment} />
        )}
      </Touchable>
      {onRemove && (
        <Touchable aria-label={`Remove ${name}`} onPress={onRemove} style={styles.removeButton}>
          <IconDisc icon={X} size={26} color="onToolbar" background="toolbar" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    cell: { marginRight: SPACE.sm },
    tile: {
      width: TILE_WIDTH,
      height: TILE_HEIGHT,
      paddingHorizontal: SPACE.sm,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      borderRadius: RADIUS.input,
      overflow: 'hidden',
      backgroundColor: colors.surfaceMuted,
    },
    videoBadge: {
      position: 'absolute',
      left: 6,
      bottom: 6,
      paddingHorizontal: 7,
      paddingVertical: SPACE.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.toolbar,
    },
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      padding: SPACE.xs,
      alignItems: 'flex-end',
    },
  }),
);

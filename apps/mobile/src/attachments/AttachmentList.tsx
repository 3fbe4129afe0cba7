import type { AttachmentContent } from '@offline-mapper/core/model/attachment.ts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../ui/tokens.ts';
import { getAttachmentNoun } from './attachment-text.ts';
import { AttachmentTile, TILE_HEIGHT } from './AttachmentTile.tsx';
import { useAttachmentExport } from './use-attachment-export.tsx';
import { VoicePlayer } from './VoicePlayer.tsx';

interface AttachmentListProps {
  attachments: readonly AttachmentContent[];
  /** True while the microphone would pick a playback up. */
  isPlaybackDisabled?: boolean;
  /** Without it, nothing can be removed. */
  onRemove?: (attachment: AttachmentContent) => void;
}

/** A strip of photos, videos and documents, above a player for each voice comment. */
export function AttachmentList({
  attachments,
  isPlaybackDisabled = false,
  onRemove,
}: AttachmentListProps): ReactNode {
  const navigation = useNavigation();
  const canPlay = useIsFocused() && !isPlaybackDisabled;
  const { openAttachment } = useAttachmentExport();
  const [activeVoiceId, setActiveVoiceId] = useState<string | null>(null);
  const tiles = attachments.filter(({ kind }) => kind !== 'voice');
  const voiceComments = attachments.filter(({ kind }) => kind === 'voice');

  const stripRef = useRef<FlashListRef<AttachmentContent>>(null);
  const tileCountRef = useRef(tiles.length);
  useEffect(() => {
    const isTileAdded = tileCountRef.current > 0 && tiles.length > tileCountRef.current;
    if (isTileAdded) stripRef.current?.scrollToEnd();
    tileCountRef.current = tiles.length;
  }, [tiles.length]);

  function getName(attachment: AttachmentContent): string {
    if (attachment.kind === 'document') return attachment.name;
    const index = attachments.filter(({ kind }) => kind === attachment.kind).indexOf(attachment);
    return `${getAttachmentNoun(attachment.kind)} ${index + 1}`;
  }

  function openTile(attachment: AttachmentContent): void {
    if (attachment.kind === 'document') {
      openAttachment(attachment);
      return;
    }
    const media = tiles.filter(({ kind }) => kind !== 'document');
    navigation.navigate('AttachmentViewer', {
      attachments: media,
      initialIndex: media.indexOf(attachment),
    });
  }

  if (attachments.length === 0) return null;
  return (
    <View style={styles.list}>
      {tiles.length > 0 && (
        <View style={styles.strip}>
          <FlashList
            ref={stripRef}
            horizontal
            data={tiles}
            keyExtractor={({ id }) => id}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.stripContent}
            renderItem={({ item }) => (
              <AttachmentTile
                attachment={item}
                name={getName(item)}
                onOpen={() => openTile(item)}
                onRemove={onRemove && (() => onRemove(item))}
              />
            )}
          />
        </View>
      )}
      {voiceComments.map((attachment) => (
        <VoicePlayer
          key={attachment.id}
          attachment={attachment}
          name={getName(attachment)}
          isActive={canPlay && attachment.id === activeVoiceId}
          isDisabled={!canPlay}
          onActivate={() => setActiveVoiceId(attachment.id)}
          onRemove={onRemove && (() => onRemove(attachment))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  // The strip scrolls through the margins of its page or sheet.
  strip: { height: TILE_HEIGHT, marginHorizontal: -SPACE.lg },
  stripContent: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
});

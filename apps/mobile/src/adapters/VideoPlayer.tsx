import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from '../services/media.ts';
import { toFileUri } from './file-uri.ts';

export function VideoPlayer({ path }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(toFileUri(path), (newPlayer) => newPlayer.play());
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({ video: { flex: 1, alignSelf: 'stretch' } });

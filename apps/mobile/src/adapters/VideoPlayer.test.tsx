import { render } from '@testing-library/react-native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { VideoPlayer } from './VideoPlayer.tsx';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: jest.fn(() => null) }));

test("plays the file with the system's controls", async () => {
  const player = { play: jest.fn() };
  useVideoPlayer.mockImplementation((_uri, setUp) => {
    setUp(player);
    return player;
  });

  await render(<VideoPlayer path="/files/a b.mp4" />);

  expect(useVideoPlayer.mock.lastCall[0]).toBe('file:///files/a%20b.mp4');
  expect(player.play).toHaveBeenCalled();
  expect(VideoView.mock.lastCall[0]).toMatchObject({ player, nativeControls: true });
});

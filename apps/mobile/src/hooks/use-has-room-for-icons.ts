import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_WITH_ICONS = 360;

/** False in a window so narrow that a row of buttons fits only without icons beside the labels. */
export function useHasRoomForIcons(): boolean {
  return useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
}

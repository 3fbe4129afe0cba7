import { useWindowDimensions } from 'react-native';

/** True on a phone in landscape, where large titles and pictures would crowd the content out. */
export function useIsScreenLow(): boolean {
  return useWindowDimensions().height < 500;
}

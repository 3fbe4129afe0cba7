import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interSemiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { useFonts } from 'expo-font';
import { FONT_FAMILY } from './tokens.ts';

/** Returns true once loading has ended. After a failure, text is drawn in the system font. */
export function useAreFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILY.regular]: interRegular,
    [FONT_FAMILY.semibold]: interSemiBold,
    [FONT_FAMILY.bold]: interBold,
  });
  return isLoaded || error !== null;
}

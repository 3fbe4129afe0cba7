import { FadeIn, FadeInDown, FadeOut } from 'react-native-reanimated';

// Reanimated skips these while the system asks for reduced motion.

export const ENTER_FROM_BELOW = FadeInDown.duration(200);

export const ENTER_IN_PLACE = FadeIn.duration(200);

/** Shorter than entering, because a leaving view still blocks touches. */
export const EXIT = FadeOut.duration(120);

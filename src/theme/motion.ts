import { FadeIn, FadeInUp, FadeOut, LinearTransition } from 'react-native-reanimated';

/** Layout animations. Reanimated skips them when the system asks for reduced motion. */
export const motion = {
  move: LinearTransition.duration(250),
  fadeIn: FadeIn.duration(250),
  fadeInFromTop: FadeInUp.duration(200),
  fadeOut: FadeOut.duration(150),
};

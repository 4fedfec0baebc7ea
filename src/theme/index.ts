export { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, shadows, spacing, type Tone } from '@/common/tokens';
export { createStyles, resolveColor, useTheme, type ColorName, type Theme } from './theme';
export { typography, type TextVariant } from './typography';

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'ready' | 'delivery' | 'neutral';

/** `color` is for text and icons, `tint` for their background, and `stripe` for a card's left edge. */
interface ToneColors {
  color: string;
  tint: string;
  stripe: string;
}

function createTone(color: string, tint: string, stripe: string = color): ToneColors {
  return { color, tint, stripe };
}

const lightColors = {
  page: '#F5F6F8',
  card: '#FFFFFF',
  inset: '#F5F6F8',
  divider: '#ECECEC',
  inputBorder: '#8A8F94',
  text: '#1A1D21',
  textSecondary: '#52575C',
  textMuted: '#6C7277',
  onFilled: '#FFFFFF',
  header: '#0A6FC0',
  memberHeader: '#1B7E40',
  onHeader: '#FFFFFF',
  headerControl: 'rgba(0, 0, 0, 0.22)',
  openIndicator: '#5BE08A',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  signInPage: '#1B2A4A',
  onSignInPage: '#C5CFE3',
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
};

export interface Palette {
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
}

export const lightPalette: Palette = {
  colors: lightColors,
  tones: {
    primary: createTone('#0A6FC0', '#E3F2FD'),
    success: createTone('#1B7E40', '#E6F4EA'),
    warning: createTone('#956911', '#FFF6E1', '#E5A21B'),
    error: createTone('#CA2D2D', '#FCE7E7'),
    ready: createTone('#007C7E', '#E0F7FA'),
    delivery: createTone('#8A2BE2', '#F3E5F5'),
    neutral: createTone('#52575C', '#ECEFF1'),
  },
};

export const darkPalette: Palette = {
  colors: {
    ...lightColors,
    page: '#0F1115',
    card: '#161A20',
    inset: '#1E232B',
    divider: '#262C34',
    inputBorder: '#7B8088',
    text: '#F1F3F5',
    textSecondary: '#B6BBC1',
    textMuted: '#868A92',
    onFilled: '#0B0F0C',
    header: '#1B2A3B',
    memberHeader: '#1F2D24',
    backdrop: 'rgba(0, 0, 0, 0.66)',
  },
  tones: {
    primary: createTone('#5AA0E5', '#1B2A3B'),
    success: createTone('#3DBE6F', '#1F2D24'),
    warning: createTone('#F0B638', '#332A18'),
    error: createTone('#E66565', '#3A1F1F'),
    ready: createTone('#00CED1', '#12333A'),
    delivery: createTone('#AF6FEB', '#2B2140'),
    neutral: createTone('#B6BBC1', '#262C34'),
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = { sm: 6, md: 10, control: 12, card: 14, sheet: 20, pill: 999 } as const;
export const shadows = { card: '0 1px 4px rgba(0, 0, 0, 0.06)', floating: '0 4px 16px rgba(0, 0, 0, 0.14)' } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const WIDE_LAYOUT_MIN_WIDTH = 768;

import type { ColorName } from '../../theme';

export const TONE_COLORS = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  info: { background: 'primarySurface', foreground: 'primary' },
  success: { background: 'successSurface', foreground: 'success' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  error: { background: 'accentSurface', foreground: 'accent' },
  deal: { background: 'accent', foreground: 'onPrimary' },
  overlay: { background: 'pictureScrim', foreground: 'onPicture' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

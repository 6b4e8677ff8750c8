export type { ColorName, Colors } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { ThemeProvider, useTheme, type Theme } from './ThemeProvider';
export * from './tokens';
export { useReducedMotion } from './useReducedMotion';

/** Colours drawn over pictures, which do not change with the appearance. */
const pictureColors = {
  onPicture: '#FFFFFF',
  pictureScrim: 'rgba(12, 18, 32, 0.78)',
  /** Gives `onPicture` text a contrast of 4.5:1 over a white picture. */
  pictureScrimMinimum: 'rgba(12, 18, 32, 0.58)',
  pictureScrimTransparent: 'rgba(12, 18, 32, 0)',
};

export const lightColors = {
  ...pictureColors,
  background: '#F7F9FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EAEFF5',
  border: '#E1E7EF',
  controlBorder: '#8492A6',
  text: '#1C2534',
  textSecondary: '#5A687D',
  primary: '#2158E8',
  onPrimary: '#FFFFFF',
  primarySurface: '#EAF1FF',
  accent: '#CF3A27',
  accentSurface: '#FFF5F3',
  success: '#0B7A4B',
  successSurface: '#E3F6EC',
  warning: '#8F5400',
  warningSurface: '#FFF3DC',
  star: '#E8A013',
  backdrop: 'rgba(12, 18, 32, 0.45)',
  shadow: 'rgba(28, 37, 52, 0.1)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...pictureColors,
  background: '#0C1220',
  surface: '#161F31',
  surfaceMuted: '#222D43',
  border: '#28344B',
  controlBorder: '#6F7F99',
  text: '#F1F5FB',
  textSecondary: '#A3B0C4',
  primary: '#86A9FF',
  onPrimary: '#0C1220',
  primarySurface: '#1B2B50',
  accent: '#FF8B78',
  accentSurface: '#3A1E1F',
  success: '#5FD6A0',
  successSurface: '#12322A',
  warning: '#F5C169',
  warningSurface: '#382A10',
  star: '#F2B035',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.35)',
};

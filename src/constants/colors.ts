const darkColors = {
  background: '#0D1117',
  surface: '#161B22',
  surfaceRaised: '#21262D',
  surfaceSelected: '#3A424D',
  border: '#30363D',
  track: '#2A313A',
  text: '#F0F6FC',
  textMuted: '#9DA7B3',
  accent: '#64B5F6',
  accentTint: '#64B5F621',
  onAccent: '#06243D',
  metText: '#6FD3B0',
  metFill: '#6FD3B0',
  metTint: '#6FD3B021',
  notMetText: '#F2B45E',
  notMetFill: '#F2B45E',
  notMetTint: '#F2B45E21',
  danger: '#FF8F87',
  dangerTint: '#FF8F8721',
  toast: '#30363D',
  onToast: '#F0F6FC',
  toastAccent: '#8CC8F8',
  backdrop: '#000000A6',
  shadow: '#00000066',
};

export type ColorToken = keyof typeof darkColors;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'dark' | 'light';

const lightColors: Colors = {
  background: '#F6F8FA',
  surface: '#FFFFFF',
  surfaceRaised: '#EEF1F5',
  surfaceSelected: '#FFFFFF',
  border: '#D8DEE4',
  track: '#E5E9EF',
  text: '#1F2328',
  textMuted: '#59636E',
  accent: '#1F5BD8',
  accentTint: '#1F5BD81F',
  onAccent: '#FFFFFF',
  metText: '#0B7359',
  metFill: '#12A07B',
  metTint: '#12A07B21',
  notMetText: '#A14D06',
  notMetFill: '#D97706',
  notMetTint: '#D9770621',
  danger: '#C42B2B',
  dangerTint: '#C42B2B17',
  toast: '#1F2328',
  onToast: '#F0F6FC',
  toastAccent: '#8CC8F8',
  backdrop: '#0D111780',
  shadow: '#1F232829',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

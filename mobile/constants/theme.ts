import { MD3LightTheme, configureFonts } from 'react-native-paper';

export const colours = {
  primary: '#134686',
  onPrimary: '#FFFFFF',
  outline: 'rgba(15, 108, 189, 0.5)',
  icon: '#0F6CBD',
  iconGround: '#EAF5FF',
  link: '#0060FE',
  page: '#F2F5F8',
  card: '#FFFFFF',
  field: '#EFEFEF',
  track: '#EAEDF0',
  text: '#242424',
  secondaryText: '#616161',
  danger: '#C50F1F',
  dangerGround: '#FDECEE',
  success: '#006600',
  successGround: '#E6F4E6',
  waiting: '#856404',
  waitingGround: '#FFF3CD',
  // Android passes touches through a view that has no ground at all.
  unseen: 'rgba(0, 0, 0, 0.01)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  selectionGlow: 'rgba(19, 70, 134, 0.22)',
} as const;

export const fonts = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

export const textSizes = {
  label: 12,
  value: 14,
  body: 16,
  sheetTitle: 18,
  dialogTitle: 20,
} as const;

export const sizes = {
  page: 16,
  gap: 12,
  radius: 12,
  smallRadius: 8,
  touch: 44,
  field: 48,
  header: 56,
  largeButton: 64,
  tile: 80,
  formWidth: 640,
} as const;

export const cardShadow = { boxShadow: '0 2px 16px rgba(0, 0, 0, 0.06)' } as const;

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colours.primary,
    background: colours.page,
    surface: colours.card,
    surfaceVariant: colours.track,
    onSurface: colours.text,
    onSurfaceVariant: colours.secondaryText,
    error: colours.danger,
    backdrop: colours.scrim,
  },
};

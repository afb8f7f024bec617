const light = {
  background: '#FFFAF3',
  surface: '#FFFFFF',
  text: '#22302E',
  muted: '#5C6B68',
  primary: '#0B6E63',
  onPrimary: '#FFFFFF',
  soft: '#DDF2EC',
  accent: '#C43D2B',
  onAccent: '#FFFFFF',
  accentSoft: '#FFF1ED',
  notice: '#FFF0CC',
  onNotice: '#6B4700',
  fieldBorder: '#7F8C89',
  line: '#EAE2D5',
  placeholder: '#F2EBDF',
  scrim: 'rgba(19, 26, 25, 0.5)',
  peach: '#FFE3D9',
  butter: '#FFEFC9',
  lilac: '#E4E5FB',
};

export type Colour = keyof typeof light;
export type Colours = Record<Colour, string>;

const dark: Colours = {
  background: '#131A19',
  surface: '#1D2725',
  text: '#EEF4F2',
  muted: '#A5B5B1',
  primary: '#5FD3C0',
  onPrimary: '#06231F',
  soft: '#17403A',
  accent: '#FF8F7D',
  onAccent: '#33100A',
  accentSoft: '#3A211D',
  notice: '#3D3010',
  onNotice: '#FFD98A',
  fieldBorder: '#74857F',
  line: '#2F3C39',
  placeholder: '#26322F',
  scrim: 'rgba(0, 0, 0, 0.65)',
  peach: '#4A2F28',
  butter: '#453A1C',
  lilac: '#303257',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 10, md: 14, lg: 24, round: 999 } as const;

export const size = {
  /** The smallest thing that a thumb can hit. */
  target: 44,
  control: 52,
  /** The centred column on a wide screen: for reading and forms, and for grids. */
  column: 640,
  wideColumn: 1040,
} as const;

export const fonts = {
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
} as const;

export const typeScale = {
  title: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: fonts.heavy, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} as const;

/** For a sideways scroller. A browser leaves a focused control be if even a sliver of it shows. */
export const revealsFocus: object = { scrollPaddingInline: 96 };

import type { TextStyle } from 'react-native'

export const colors = {
  background: '#0C0D10',
  surface: '#17191E',
  surfaceRaised: '#22252D',
  border: '#2B2F38',
  track: '#3A3F4B',
  /** The unplayed bars of a voice note, with a contrast of 3:1 on every surface. */
  waveform: '#6E7584',
  foreground: '#F4F5F7',
  foregroundMuted: '#AEB4C0',
  foregroundSubtle: '#8A91A0',
  accent: '#FFB627',
  onAccent: '#1A1200',
  accentSurface: '#30260F',
  danger: '#FF6B6B',
  dangerSurface: '#351A1D',
  /** Lightens `background` to `surface`, and `surface` to `surfaceRaised`. */
  highlight: 'rgba(190, 205, 245, 0.065)',
  selection: 'rgba(255, 182, 39, 0.55)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  videoBackground: '#000000',
} as const
export type ColorName = keyof typeof colors

/** The light and dark stop of each project artwork. */
export const artworkGradients = [
  ['#7C5CFF', '#3A2A8F'],
  ['#FF7A59', '#99302A'],
  ['#1FB6A6', '#0B5560'],
  ['#3D8BFF', '#1A3A8C'],
  ['#E85CA8', '#73246B'],
  ['#7CB342', '#28602F'],
] as const

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 28,
} as const

export const radii = { chip: 8, card: 16, sheet: 28, round: 999 } as const

export const sizes = {
  header: 48,
  touchTarget: 44,
  button: 52,
  snapButton: 60,
  /** The tallest text field that fits in a sheet above the landscape keyboard. */
  landscapeSheetField: 60,
  maxContentWidth: 640,
} as const

/** The fade of a project's colour from the top of a screen. */
export const screenTint = { height: 340, opacity: 0.53 } as const

/** Android selects a bundled weight only by its family name. */
export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const

export const textVariants = {
  hero: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 62 },
  display: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>
export type TextVariant = keyof typeof textVariants

export const MAX_FONT_SCALE = 2
/** For text that is large already or sits inside a control of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.3

export const FONTS = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  result: { fontFamily: FONTS.semibold, fontSize: 56, lineHeight: 68 },
  title: { fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
} as const;

export const RADII = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SCREEN_PADDING = 16;
export const MAX_CONTENT_WIDTH = 600;
export const TOUCH_TARGET = 44;
export const ANIMATION_DURATION_MS = 200;

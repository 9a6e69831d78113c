export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, semiBold, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  headline: { fontFamily: bold, fontSize: 34, lineHeight: 40 },
  display: { fontFamily: bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: semiBold, fontSize: 18, lineHeight: 24 },
  barTitle: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: semiBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 18 },
  hint: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

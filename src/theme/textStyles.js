// Android resolves only regular and bold from one family name, so each weight is its own family.
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function defineStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

export const textStyles = {
  timer: { ...defineStyle('bold', 44, 52, -0.5), fontVariant: ['tabular-nums'] },
  total: defineStyle('bold', 32, 38, -0.5),
  headline: defineStyle('bold', 24, 30, -0.3),
  figure: defineStyle('semibold', 20, 26),
  title: defineStyle('semibold', 17, 22),
  body: defineStyle('regular', 15, 20),
  bodyMedium: defineStyle('medium', 15, 20),
  button: defineStyle('semibold', 15, 20),
  detail: defineStyle('regular', 13, 18),
  detailMedium: defineStyle('medium', 13, 18),
  label: defineStyle('semibold', 13, 18),
  caption: defineStyle('medium', 12, 16),
};

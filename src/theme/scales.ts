export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const corner = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };

/** The smallest side of anything that can be tapped. */
export const TAP_TARGET = 44;

/** On a wider window, sheets keep to a column of this width. */
export const PHONE_WIDTH = 480;

const face = (
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '600' | '700' = '400',
) => ({
  fontFamily: 'Inter',
  fontSize,
  lineHeight,
  fontWeight,
});

export const typeScale = {
  caption: face(11, 16, '600'),
  small: face(13, 19),
  smallStrong: face(13, 19, '600'),
  body: face(15, 22),
  strong: face(15, 22, '600'),
  large: face(17, 26),
  title: face(17, 24, '700'),
  lead: face(20, 30),
  heading: face(20, 29, '600'),
  display: face(28, 39, '600'),
};

export type TypeVariant = keyof typeof typeScale;

/** The largest size that the system's text setting may raise any type to, so that words stay whole. */
const LARGEST_TYPE = 36;

export const maxScaleOf = (variant: TypeVariant) =>
  LARGEST_TYPE / typeScale[variant].fontSize;

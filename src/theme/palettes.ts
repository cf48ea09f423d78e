export const light = {
  ground: '#F4F5F7',
  card: '#FFFFFF',
  field: '#E9EAEE',
  /** Popovers and the chosen segment, which must stand out from a card. */
  raised: '#FFFFFF',
  hairline: '#D5D7DD',
  /** Switch and slider tracks. */
  track: '#8A8C94',
  text: '#1B1C1F',
  secondary: '#5F6066',
  accent: '#0B7A43',
  accentTint: '#DEF1E6',
  onAccent: '#FFFFFF',
  danger: '#C0261D',
  dangerTint: '#FCEBEA',
  warning: '#875200',
  warningTint: '#FDF1DA',
  bubble: '#0B6BDB',
  onBubble: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

export const dark: Palette = {
  ground: '#000000',
  card: '#141416',
  field: '#1D1D20',
  raised: '#2F2F34',
  hairline: '#36363B',
  track: '#66666D',
  text: '#FFFFFF',
  secondary: '#9A9AA1',
  accent: '#34D17B',
  accentTint: '#11291C',
  onAccent: '#04210F',
  danger: '#FF7A70',
  dangerTint: '#331715',
  warning: '#F5BE57',
  warningTint: '#2E2410',
  bubble: '#0B6BDB',
  onBubble: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

const shared = {
  /** Fills that carry `onFill` text. */
  action: '#0F6DB6',
  partnerFill: '#C6168D',
  dangerFill: '#C8141E',
  onFill: '#FFFFFF',
  /** For shapes only: no text is readable on or in it. */
  me: '#00AEEF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  black: '#000000',
  clear: 'transparent',
};

export const lightPalette = {
  ...shared,
  ground: '#E9EEF3',
  gradient: ['#2F398F', '#0F6DB6', '#00AFED', '#E9EEF3'],
  header: '#212121',
  headerRim: 'rgba(255, 255, 255, 0.8)',
  raised: '#FFFFFF',
  card: '#FFFFFF',
  well: '#F1F4F8',
  line: '#D9E0E8',
  outline: '#87919E',
  tint: '#E0F4FD',
  text: '#212121',
  muted: '#59626E',
  link: '#0D65AA',
  partner: '#C6168D',
  partnerText: '#B5127F',
  success: '#007561',
  danger: '#C8141E',
  warning: '#7A4B00',
  warningGround: '#FFF1D1',
};

export type Palette = typeof lightPalette;
export type Colour = Exclude<keyof Palette, 'gradient'>;

export const darkPalette: Palette = {
  ...shared,
  ground: '#0D1117',
  gradient: ['#1B2160', '#0B3F6E', '#08405A', '#0D1117'],
  header: '#090A0D',
  headerRim: 'rgba(255, 255, 255, 0.25)',
  raised: '#2C3543',
  card: '#1B212B',
  well: '#28303D',
  line: '#384252',
  outline: '#748091',
  tint: '#12374D',
  text: '#F3F6FA',
  muted: '#A9B4C2',
  link: '#5CCBFA',
  partner: '#E83FB0',
  partnerText: '#FF8AD6',
  success: '#4AD6B8',
  danger: '#FF8F95',
  warning: '#FFD98A',
  warningGround: '#3D2F0E',
};

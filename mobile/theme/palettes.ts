const light = {
  page: '#f7f7f6',
  card: '#ffffff',
  fill: '#ebebea',
  ink: '#1f1f1f',
  muted: '#636363',
  track: '#8a8a8a',
  accent: '#d9230f',
  link: '#bf1d0b',
  'link-tint': '#fde8e4',
  good: '#13703c',
  'good-tint': '#e2f4e8',
  waiting: '#8a5200',
  'waiting-tint': '#fdf0d5',
  star: '#e89c00',
  white: '#ffffff',
  black: '#000000',
  'hero-muted': '#e3d9d7',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...light,
  page: '#262626',
  card: '#171717',
  fill: '#333333',
  ink: '#f5f5f5',
  muted: '#a8a8a8',
  track: '#737373',
  link: '#ff7a68',
  'link-tint': '#3d1712',
  good: '#6ee7a0',
  'good-tint': '#14301f',
  waiting: '#fbc55e',
  'waiting-tint': '#3a2a0c',
};

export const PALETTES = {light, dark};

export const HERO_GRADIENT = ['#171717', '#7d1608'] as const;

const IDENTITY_GRADIENTS = [
  ['#2f7299', '#1d2c62'],
  ['#9a5532', '#5f4a1c'],
  ['#7f34a0', '#5e1c55'],
  ['#27804c', '#1a5a51'],
  ['#a03a34', '#62391d'],
  ['#4a36a3', '#3a1d66'],
  ['#1f7a7d', '#1b4663'],
  ['#a3356b', '#641d2c'],
] as const;

/** A stable pair of colours for `name`. Both keep white text above a contrast of 4.5. */
export function getIdentityGradient(name: string): readonly [string, string] {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_GRADIENTS[hash % IDENTITY_GRADIENTS.length] ?? HERO_GRADIENT;
}

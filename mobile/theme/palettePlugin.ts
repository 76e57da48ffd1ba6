import plugin from 'tailwindcss/plugin';
import {type Palette, PALETTES} from './palettes';

const buildVariables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color]));

const colors = Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`]));

/** Turns each palette token into a Tailwind colour that follows the system's colour scheme. */
export default plugin(
  ({addBase}) => addBase({':root': buildVariables(PALETTES.light), '@media (prefers-color-scheme: dark)': {':root': buildVariables(PALETTES.dark)}}),
  {theme: {extend: {colors}}},
);

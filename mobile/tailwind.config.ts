import path from 'node:path';

import nativewindPreset from 'nativewind/preset';
import plugin from 'tailwindcss/plugin';

import {
  BORDER_WIDTHS,
  DARK_COLORS,
  LIGHT_COLORS,
  MIN_TARGET_SIZE,
  RADII,
  type Colors,
} from './src/theme/tokens';

function toCssVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));
}

export default {
  darkMode: 'class',
  presets: [nativewindPreset],
  // Absolute, because the dev project runs from another directory.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
    },
    extend: {
      borderRadius: { tile: `${RADII.tile}px`, card: `${RADII.card}px` },
      borderWidth: { edge: `${BORDER_WIDTHS.edge}px` },
      spacing: { target: `${MIN_TARGET_SIZE}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toCssVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(DARK_COLORS) },
      }),
    ),
  ],
};

// Turns the theme's tokens into classes. Tailwind's own palette is left out, since it can't follow the dark theme.
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';
import { COLOURS, type Palette } from './config/theme';

const toVariables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour]));

// In pixels, so that a browser's larger text doesn't also swell the margins around it.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing as Record<string, string>).map(([step, size]) => [
    step,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]),
);

export default {
  content: ['./components/**/*.{ts,tsx}', './src/**/*.{ts,tsx}', '!./src/console/**'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no typings
  presets: [require('nativewind/preset') as Config],
  theme: {
    spacing,
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...Object.fromEntries(Object.keys(COLOURS.light).map((name) => [name, `var(--${name})`])),
    },
    extend: { maxWidth: { phone: '480px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toVariables(COLOURS.light),
        '@media (prefers-color-scheme: dark)': { ':root': toVariables(COLOURS.dark) },
      }),
    ),
  ],
} satisfies Config;

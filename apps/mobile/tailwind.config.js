const { PALETTES } = require('./lib/theme/palette.ts');

const FALLBACKS = ['system-ui', 'sans-serif'];

module.exports = {
  content: ['./{app,components,demo}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own family, so `font-medium` names a family and not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
      fontFamily: {
        regular: ['Inter_400Regular', ...FALLBACKS],
        medium: ['Inter_500Medium', ...FALLBACKS],
        semibold: ['Inter_600SemiBold', ...FALLBACKS],
        wordmark: ['SpaceGrotesk_700Bold', ...FALLBACKS],
      },
    },
  },
};

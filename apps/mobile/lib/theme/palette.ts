const light = {
  page: '#F8F9FB',
  card: '#FFFFFF',
  line: '#E5E7EB',
  ink: '#1E1E1E',
  quiet: '#6B6B6B',
  'quiet-tint': '#F5F5F5',
  accent: '#4F9D7E',
  brand: '#33765B',
  'brand-tint': '#E5F3EE',
  good: '#166534',
  'good-tint': '#DCFCE7',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
  info: '#1D4ED8',
  'info-tint': '#DBEAFE',
  // Fills that keep white text at 4.5:1, and marks that carry no text. The same in both themes.
  'brand-fill': '#33765B',
  'danger-fill': '#DC2626',
  'warning-fill': '#F59E0B',
  white: '#FFFFFF',
  scrim: '#000000A6',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0F0F0F',
  card: '#181818',
  line: '#3A3A3A',
  ink: '#FAFAFA',
  quiet: '#A3A3A3',
  'quiet-tint': '#272727',
  brand: '#7CC4A7',
  'brand-tint': '#1A3C2E',
  good: '#22C55E',
  'good-tint': '#1E3C28',
  warning: '#F59E0B',
  'warning-tint': '#3C2D0F',
  danger: '#F87171',
  'danger-tint': '#3C1010',
  info: '#60A5FA',
  'info-tint': '#192841',
};

/** Each name is also a Tailwind colour: `bg-card`, `text-quiet`, `border-line`. */
export const PALETTES = { light, dark };

/** A colour for text and icons, with a matching `-tint` behind it. */
export type Tone = 'quiet' | 'brand' | 'good' | 'warning' | 'danger' | 'info';

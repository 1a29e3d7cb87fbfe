// The colour tokens of both themes. Each is a class too (`bg-card`, `text-muted`, `border-line`).

const light = {
  page: '#F6F8F9',
  card: '#FFFFFF',
  line: '#E2E8F0',
  /** The outline of a control, at 3:1. */
  edge: '#8290A5',
  ink: '#0F172A',
  muted: '#556377',
  primary: '#047857',
  'on-primary': '#FFFFFF',
  hero: '#047857',
  'on-hero': '#FFFFFF',
  'on-hero-muted': '#D1FAE5',
  // These three are too pale for text: dots, lines and stars only.
  brand: '#10B981',
  destination: '#FB923C',
  star: '#F59E0B',
  green: '#047857',
  'green-tint': '#E7F9F0',
  orange: '#B93D0B',
  'orange-tint': '#FFF3E6',
  blue: '#1D4ED8',
  'blue-tint': '#EBF3FF',
  purple: '#7E22CE',
  'purple-tint': '#F6EEFF',
  amber: '#92400E',
  'amber-tint': '#FEF6DC',
  red: '#B91C1C',
  'red-tint': '#FEEFEF',
  grey: '#475569',
  'grey-tint': '#EEF2F6',
  land: '#EEF3EC',
  water: '#C9E0F2',
  road: '#CDD5DE',
};

export type Colour = keyof typeof light;
export type Palette = Record<Colour, string>;

const dark: Palette = {
  page: '#0B1220',
  card: '#162032',
  line: '#2A374C',
  edge: '#6B7A91',
  ink: '#F1F5F9',
  muted: '#A3B1C4',
  primary: '#34D399',
  'on-primary': '#022C22',
  hero: '#064E3B',
  'on-hero': '#FFFFFF',
  'on-hero-muted': '#BBF3D8',
  brand: '#10B981',
  destination: '#FB923C',
  star: '#FBBF24',
  green: '#5EE0AE',
  'green-tint': '#10352F',
  orange: '#FDBA74',
  'orange-tint': '#3B2819',
  blue: '#93C5FD',
  'blue-tint': '#182D50',
  purple: '#D8B4FE',
  'purple-tint': '#2F224D',
  amber: '#FCD34D',
  'amber-tint': '#372E16',
  red: '#FCA5A5',
  'red-tint': '#401E26',
  grey: '#CBD5E1',
  'grey-tint': '#232F44',
  land: '#1A2636',
  water: '#0C1A2E',
  road: '#36455C',
};

export const COLOURS = { light, dark };

/** The colours that come with a tint to stand on. */
export const TONES = ['green', 'orange', 'blue', 'purple', 'amber', 'red', 'grey'] as const;
export type Tone = (typeof TONES)[number];

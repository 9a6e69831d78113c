export type Hue = 'blue' | 'green' | 'yellow' | 'red' | 'orange' | 'violet' | 'slate';

export type HueColors = { text: string; pill: string; tile: string; outline: string };

const light = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  inset: '#EFF3F7',
  outline: '#DEE4EA',
  fieldOutline: '#7E8DA3',
  text: '#1F2A37',
  secondaryText: '#5B6B81',
  action: '#2563EB',
  onAction: '#FFFFFF',
  actionTint: '#EAF2FF',
  chartBar: '#7FA8F5',
  amountDue: '#B45309',
  banner: '#F97316',
  onBanner: '#431407',
  bannerDisc: '#FFFFFF24',
  blueDisc: '#2563EB1F',
  amberDisc: '#F59E0B24',
  backdrop: '#0F172A80',
  paper: '#FFFFFF',
  onPaper: '#1F2A37',
  hues: {
    blue: { text: '#1D4ED8', pill: '#DBEAFE', tile: '#EFF6FF', outline: '#BFDBFE' },
    green: { text: '#15803D', pill: '#DCFCE7', tile: '#F0FDF4', outline: '#BBF7D0' },
    yellow: { text: '#B45309', pill: '#FEF3C7', tile: '#FFF5D6', outline: '#FDE68A' },
    red: { text: '#B91C1C', pill: '#FEE2E2', tile: '#FEF2F2', outline: '#FECACA' },
    orange: { text: '#C2410C', pill: '#FFF7ED', tile: '#FFF7ED', outline: '#FED7AA' },
    violet: { text: '#6D28D9', pill: '#F5F3FF', tile: '#F5F3FF', outline: '#DDD6FE' },
    slate: { text: '#334155', pill: '#F1F5F9', tile: '#F1F5F9', outline: '#CBD5E1' },
  } satisfies Record<Hue, HueColors>,
};

export type Palette = typeof light;

function createDarkHue(text: string, fill: string): HueColors {
  return { text, pill: fill, tile: fill, outline: `${text}40` };
}

const dark: Palette = {
  ...light,
  page: '#111827',
  card: '#182331',
  inset: '#223247',
  outline: '#334A63',
  text: '#EAF2FF',
  secondaryText: '#A6B4C8',
  action: '#91CAFF',
  onAction: '#111827',
  actionTint: '#193153',
  chartBar: '#4F7FB5',
  amountDue: '#E3AC53',
  banner: '#7C2D12',
  onBanner: '#FFF8F1',
  bannerDisc: '#FFFFFF12',
  backdrop: '#000000A0',
  hues: {
    blue: createDarkHue('#91CAFF', '#193153'),
    green: createDarkHue('#86EFAC', '#14352A'),
    yellow: createDarkHue('#FCD34D', '#3A2E14'),
    red: createDarkHue('#FCA5A5', '#3F1D24'),
    orange: createDarkHue('#FDBA74', '#3B2416'),
    violet: createDarkHue('#C4B5FD', '#2A2350'),
    slate: createDarkHue('#CBD5E1', '#223247'),
  },
};

export const PALETTES = { light, dark };

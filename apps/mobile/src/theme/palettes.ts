// Colours that are the same in both themes.
import type { EnergyClass } from '@property-visit-notes/domain';

/** One per member of a full search. Each has a contrast of at least 4.5 with white. */
export const AVATAR_COLORS = [
  '#0F5C4A',
  '#A9502F',
  '#4A5FA8',
  '#8A4A86',
  '#8A6410',
  '#1D7188',
  '#B03A5B',
  '#587226',
  '#6848B0',
  '#75513C',
  '#2F4A63',
  '#7D2A2A',
];
export const NEUTRAL_AVATAR_COLOR = '#66716B';

/** The scale of the French energy performance certificate (DPE). */
export const ENERGY_CLASS_COLORS: Record<EnergyClass, { background: string; foreground: string }> =
  {
    A: { background: '#009C6D', foreground: '#000000' },
    B: { background: '#52B153', foreground: '#000000' },
    C: { background: '#A5CC74', foreground: '#000000' },
    D: { background: '#F4E70F', foreground: '#000000' },
    E: { background: '#F0B50F', foreground: '#000000' },
    F: { background: '#EB8235', foreground: '#000000' },
    G: { background: '#D7221F', foreground: '#FFFFFF' },
  };

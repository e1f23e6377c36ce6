import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const light = {
  ground: '#FFFFFF',
  sunken: '#F1F5F2',
  beyond: '#E4EAE6',
  ink: '#14201B',
  muted: '#52615A',
  rule: '#D9E1DC',
  outline: '#7F8E86',
  scrim: '#0A120E99',
  band: '#0B5D43',
  bandLine: '#5E9C86',
  onBand: '#FFFFFF',
  onBandMuted: '#C9E8DA',
  accent: '#0B5D43',
  accentTint: '#E3F2EB',
  onAccent: '#FFFFFF',
  signal: '#FFD43B',
  signalTint: '#FFF8DB',
  marker: '#FFE88F',
  onSignal: '#14201B',
  right: '#0B6B3F',
  rightTint: '#E3F4EA',
  wrong: '#B3261E',
  wrongTint: '#FCEBE9',
  line1: '#1583CF',
  line2: '#DB6A12',
  line3: '#0A939B',
  line4: '#5A961A',
  line5: '#8561C9',
  line6: '#D2417F',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ground: '#0E1512',
  sunken: '#19231E',
  beyond: '#060A08',
  ink: '#ECF2EE',
  muted: '#A5B5AC',
  rule: '#2B3832',
  outline: '#6E8076',
  scrim: '#000000B3',
  band: '#0D4231',
  bandLine: '#4A8570',
  onBand: '#FFFFFF',
  onBandMuted: '#BCDFCF',
  accent: '#63D6A4',
  accentTint: '#143227',
  onAccent: '#06231A',
  signal: '#FFD43B',
  signalTint: '#2B2710',
  marker: '#574A0F',
  onSignal: '#14201B',
  right: '#63D6A4',
  rightTint: '#133125',
  wrong: '#FF9A90',
  wrongTint: '#391B19',
  line1: '#62B8F2',
  line2: '#FFA15C',
  line3: '#4CCBD2',
  line4: '#9BCF5C',
  line5: '#B79DF0',
  line6: '#F586B3',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const MARGIN = 16;
export const RADIUS = 6;
export const TARGET = 48;
export const COLUMN_WIDTH = 560;

export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** A hook for a style sheet that depends on the palette. Each sheet is made once, on first use. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  styles: (palette: Palette) => T,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T =>
    (sheets[scheme] ??= StyleSheet.create(styles(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  stack: { gap: 8 },
  centred: { textAlign: 'center' },
});

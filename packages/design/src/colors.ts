/** A foreground color and the tint that it is legible on. */
export interface Tone {
  color: string;
  tint: string;
}

export type ToneName = 'accent' | 'danger' | 'warning' | 'link' | 'photo' | 'voice' | 'document' | 'location' | 'text';

export interface Palette {
  background: string;
  surface: string;
  fill: string;
  border: string;
  text: string;
  textSecondary: string;
  onAccent: string;
  highlight: string;
  /** The track of a switch that is off. */
  inactive: string;
  /** Dims the content behind a sheet or the drawer. */
  scrim: string;
  tones: Record<ToneName, Tone>;
}

export const lightPalette: Palette = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  fill: '#ECE9E1',
  border: '#E2DED4',
  text: '#17201C',
  textSecondary: '#5C6762',
  onAccent: '#FFFFFF',
  highlight: '#FFE79A',
  inactive: '#8E9691',
  scrim: '#0E131173',
  tones: {
    accent: { color: '#0A7350', tint: '#DDF0E6' },
    danger: { color: '#B3261E', tint: '#FBE6E3' },
    warning: { color: '#855400', tint: '#FDF0D0' },
    link: { color: '#2458C5', tint: '#E2EBFC' },
    photo: { color: '#A8470B', tint: '#FDE9D9' },
    voice: { color: '#6740C9', tint: '#ECE5FC' },
    document: { color: '#B4294F', tint: '#FCE4EA' },
    location: { color: '#0B6E7C', tint: '#D9F0F2' },
    text: { color: '#7A5C00', tint: '#FBF1C7' },
  },
};

export const darkPalette: Palette = {
  background: '#0E1311',
  surface: '#19201D',
  fill: '#252E2A',
  border: '#2B3531',
  text: '#EEF2EF',
  textSecondary: '#9DAAA4',
  onAccent: '#06281B',
  highlight: '#5E4A0B',
  inactive: '#626F69',
  scrim: '#000000A6',
  tones: {
    accent: { color: '#55D3A0', tint: '#14352A' },
    danger: { color: '#FF9A90', tint: '#3D1D1A' },
    warning: { color: '#F2C261', tint: '#382C10' },
    link: { color: '#93B5FF', tint: '#1A2946' },
    photo: { color: '#FFB07A', tint: '#3D2513' },
    voice: { color: '#BEA6FF', tint: '#2B2149' },
    document: { color: '#FF9DB6', tint: '#411C27' },
    location: { color: '#72D5E2', tint: '#113339' },
    text: { color: '#EBD077', tint: '#332C11' },
  },
};

/** For the reader only. */
export const sepiaPalette: Palette = {
  ...lightPalette,
  background: '#F6EEDD',
  surface: '#FCF7EB',
  fill: '#EBE0C8',
  border: '#E2D6BB',
  text: '#352B1E',
  textSecondary: '#6B5D48',
};

import palettes from './colors.json';

export type ColorScheme = keyof typeof palettes;

export type ColorName = keyof typeof palettes.light;

export type Palette = Record<ColorName, string>;

/** A meaning with a text colour and a matching fill. */
export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

export const PALETTES: Record<ColorScheme, Palette> = palettes;

// Tailwind only generates the classes that appear whole in the source.
export const TONE_FILL_CLASSES: Record<Tone, string> = {
  info: 'bg-info-fill',
  success: 'bg-success-fill',
  warning: 'bg-warning-fill',
  danger: 'bg-danger-fill',
  accent: 'bg-accent-fill',
  neutral: 'bg-neutral-fill',
};

import { z } from 'zod';

export const themePreferenceSchema = z.enum(['system', 'light', 'dark']).catch('system');

export type ThemePreference = z.output<typeof themePreferenceSchema>;

export interface Appearance {
  /** Themes what the OS draws for the app: dialogs, pickers, the keyboard and the status bar. */
  setThemePreference(preference: ThemePreference): void;
}

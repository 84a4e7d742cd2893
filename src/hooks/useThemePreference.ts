import { createContext } from 'react';
import type { ThemePreference } from '@/services/device/appearance';
import { useRequiredContext } from './useRequiredContext';

interface ThemePreferenceState {
  preference: ThemePreference;
  savePreference: (preference: ThemePreference) => Promise<void>;
}

export const ThemePreferenceContext = createContext<ThemePreferenceState | undefined>(undefined);

export function useThemePreference(): ThemePreferenceState {
  return useRequiredContext(ThemePreferenceContext, 'ThemeProvider');
}

import { useEffect, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { ThemePreferenceContext } from '@/hooks/useThemePreference';
import { themePreferenceSchema, type ThemePreference } from '@/services/device/appearance';
import { ScopedStorage } from '@/sync/scoped-storage';
import { ThemeScope } from '@/theme/ThemeScope';

const PREFERENCE_KEY = 'theme-v1';

/** Applies the theme chosen in Settings. The choice belongs to the phone, so it survives sign-out. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const { appearance, keyValueStore } = useServices();
  const [storage] = useState(() => new ScopedStorage(keyValueStore, 'device/'));
  const [preference, setPreference] = useState<ThemePreference>('system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void storage
      .readValue(PREFERENCE_KEY)
      .then((value) => setPreference(themePreferenceSchema.parse(value)));
  }, [storage]);

  useEffect(() => appearance.setThemePreference(preference), [appearance, preference]);

  async function savePreference(newPreference: ThemePreference) {
    await storage.write([[PREFERENCE_KEY, newPreference]]);
    setPreference(newPreference);
  }

  return (
    <ThemePreferenceContext value={{ preference, savePreference }}>
      <ThemeScope scheme={preference === 'system' ? systemScheme : preference}>
        {children}
      </ThemeScope>
    </ThemePreferenceContext>
  );
}

import { vars } from 'nativewind';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './colors';

const ColorSchemeContext = createContext<ColorScheme>('light');

type ThemeScopeProps = PropsWithChildren<{ scheme: ColorScheme; className?: string }>;

/** Sets the colour tokens of everything inside it. A nested scope overrides the outer one. */
export function ThemeScope({ scheme, className = 'flex-1', children }: ThemeScopeProps) {
  const variables = useMemo(() => {
    const entries = Object.entries(PALETTES[scheme]);
    return vars(Object.fromEntries(entries.map(([name, color]) => [`--color-${name}`, color])));
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <View style={variables} className={className}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** The tokens' values, for props that take a colour and not a class. */
export function useColors(): Palette {
  return PALETTES[useThemeScheme()];
}

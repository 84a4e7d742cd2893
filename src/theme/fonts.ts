import Ionicons from '@expo/vector-icons/Ionicons';
import { KantumruyPro_400Regular } from '@expo-google-fonts/kantumruy-pro/400Regular';
import { KantumruyPro_500Medium } from '@expo-google-fonts/kantumruy-pro/500Medium';
import { KantumruyPro_700Bold } from '@expo-google-fonts/kantumruy-pro/700Bold';

export const FONTS = {
  KantumruyPro_400Regular,
  KantumruyPro_500Medium,
  KantumruyPro_700Bold,
  ...Ionicons.font,
};

export const REGULAR_FONT_FAMILY: keyof typeof FONTS = 'KantumruyPro_400Regular';

/** Caps the system's text scaling in controls of a fixed size, such as tabs and date tiles. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '@/constants/typography';

/** Loads the bundled fonts. After a failure it also returns true, and the system font is used. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    ...Ionicons.font,
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.medium]: Inter_500Medium,
    [FONT_FAMILIES.semibold]: Inter_600SemiBold,
    [FONT_FAMILIES.bold]: Inter_700Bold,
    [FONT_FAMILIES.extrabold]: Inter_800ExtraBold,
  });
  return isLoaded || error !== null;
}

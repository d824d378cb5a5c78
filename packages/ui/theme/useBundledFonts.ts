import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

/** Returns true once loading has finished. After a failure, text uses the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    BarlowCondensed_600SemiBold,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  return isLoaded || error !== null;
}

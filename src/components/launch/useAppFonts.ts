import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';

import { ICON_FONT } from '@/components/common/Icon';

/** Returns true once the bundled fonts have loaded or failed. The system font covers a failure. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Poppins_400Regular,
    Poppins_500Medium,
    Poppins_600SemiBold,
    ...ICON_FONT,
  });
  return isLoaded || error !== null;
}

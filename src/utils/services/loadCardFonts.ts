import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Asset } from 'expo-asset';

import type { CardFont } from '@/utils/recipes/card/renderStyles';

const FONT_MODULES = [
  { weight: 400, moduleId: Poppins_400Regular },
  { weight: 500, moduleId: Poppins_500Medium },
  { weight: 600, moduleId: Poppins_600SemiBold },
];

export function loadCardFonts(readBase64: (uri: string) => Promise<string>): Promise<CardFont[]> {
  return Promise.all(
    FONT_MODULES.map(async ({ weight, moduleId }) => {
      // In a release build, downloadAsync reads from the app's package and uses no network.
      const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
      if (!localUri) throw new Error(`The font asset of weight ${weight} has no localUri`);
      return { weight, base64: await readBase64(localUri) };
    }),
  );
}

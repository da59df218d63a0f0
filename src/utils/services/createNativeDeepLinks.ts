import { Linking } from 'react-native';

import type { DeepLinks } from './DeepLinks';
import { ignoreRejection } from './ignoreRejection';

export function createNativeDeepLinks(): DeepLinks {
  let isLaunchUrlConsumed = false;

  async function deliverLaunchUrl(onUrl: (url: string) => void): Promise<void> {
    if (isLaunchUrlConsumed) return;
    isLaunchUrlConsumed = true;

    const url = await Linking.getInitialURL();
    if (url) onUrl(url);
  }

  return {
    subscribe(onUrl) {
      void ignoreRejection(deliverLaunchUrl(onUrl));
      const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
      return () => subscription.remove();
    },
  };
}

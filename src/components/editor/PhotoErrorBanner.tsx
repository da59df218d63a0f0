import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { useServices } from '@/components/common/useServices';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import type { PhotoError } from '@/utils/store/photoThunks';

const ERROR_TEXTS: Record<PhotoError, { title: string; message: string }> = {
  denied: {
    title: 'Camera access is off',
    message: "Allow it in your phone's Settings. You can still save the recipe without a photo.",
  },
  unavailable: {
    title: "Couldn't open the camera or library",
    message: 'Close other apps that use it and try again.',
  },
  undecodable: { title: "Couldn't read that image", message: 'Try another photo.' },
  storageFull: { title: 'Storage full', message: 'Free up some space and add the photo again.' },
};

type PhotoErrorBannerProps = { error: PhotoError };

export function PhotoErrorBanner({ error }: PhotoErrorBannerProps): ReactNode {
  const { photoPicker } = useServices();
  const settingsAction = {
    label: 'Open Settings',
    onPress: () => ignoreRejection(photoPicker.openPermissionSettings()),
  };

  return (
    <Banner {...ERROR_TEXTS[error]} action={error === 'denied' ? settingsAction : undefined} />
  );
}

import type { ReactNode } from 'react';

import { Banner } from './Banner';

export function StorageFullBanner(): ReactNode {
  return (
    <Banner
      title="Storage full"
      message="Free up some space and save again. Your changes are still here."
    />
  );
}

import { memo, type ReactNode } from 'react';

import { DisclosureCard } from '@/components/common/DisclosureCard';

import type { SetupControlProps } from './SetupControlProps';

export const EnvironmentSwitch = memo(function EnvironmentSwitch({
  envOn,
  onChange,
}: SetupControlProps<'envOn'>): ReactNode {
  return (
    <DisclosureCard
      role="switch"
      aria-label="Temp & humidity"
      aria-checked={envOn}
      caption="Temp & humidity"
      title={envOn ? 'On' : 'Off'}
      isOpen={envOn}
      onPress={() => onChange({ envOn: !envOn })}
    />
  );
});

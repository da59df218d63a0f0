import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { useAppDispatch, useSetting } from '@/components/common/storeHooks';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { NOZZLE_SIZES, type NozzleSize } from '@/utils/mix/mixInput';
import { settingsChanged } from '@/utils/store/settingsSlice';

import { SettingsCard } from './SettingsCard';

export function NozzlesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const enabledSizes = useSetting('nozzleSizes');

  function setSizeEnabled(changedSize: NozzleSize, isEnabled: boolean): void {
    const nozzleSizes = NOZZLE_SIZES.filter((size) =>
      size === changedSize ? isEnabled : enabledSizes.includes(size),
    );
    dispatch(settingsChanged({ nozzleSizes }));
  }

  return (
    <Screen>
      <ScreenHeader title="My nozzles" />
      <ScreenScrollView>
        <Text color="onSurfaceVariant">
          Choose the sizes that appear in the calculator. At least one stays on.
        </Text>
        <SettingsCard>
          {NOZZLE_SIZES.map((size) => (
            <SwitchRow
              key={size}
              label={`${size} mm`}
              isOn={enabledSizes.includes(size)}
              isDisabled={enabledSizes.length === 1 && enabledSizes.includes(size)}
              onChange={(isEnabled) => setSizeEnabled(size, isEnabled)}
            />
          ))}
        </SettingsCard>
      </ScreenScrollView>
    </Screen>
  );
}

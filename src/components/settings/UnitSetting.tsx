import type { ReactNode } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/common/SegmentedControl';
import { useAppDispatch, useSetting } from '@/components/common/storeHooks';
import type { Settings } from '@/utils/settings/settings';
import { settingsChanged } from '@/utils/store/settingsSlice';

import { SettingRow } from './SettingRow';

type UnitKey = 'tempUnit' | 'pressureUnit' | 'pageSize';

type UnitSettingProps<Key extends UnitKey> = {
  label: string;
  settingKey: Key;
  options: SegmentOption<Settings[Key]>[];
};

export function UnitSetting<Key extends UnitKey>({
  label,
  settingKey,
  options,
}: UnitSettingProps<Key>): ReactNode {
  const dispatch = useAppDispatch();
  const value = useSetting(settingKey);

  return (
    <SettingRow label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(unit) => dispatch(settingsChanged({ [settingKey]: unit }))}
      />
    </SettingRow>
  );
}

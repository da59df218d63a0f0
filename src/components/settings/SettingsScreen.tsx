import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Section } from '@/components/common/Section';
import { SegmentedControl, type SegmentOption } from '@/components/common/SegmentedControl';
import { Stepper } from '@/components/common/Stepper';
import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { RootScreenProps } from '@/components/navigation/routes';
import { PRESSURE_UNITS } from '@/utils/mix/pressure';
import { TOTAL_DROPS_RANGE } from '@/utils/mix/ranges';
import { TEMPERATURE_UNITS } from '@/utils/mix/temperature';
import { PAGE_SIZES, type Settings } from '@/utils/settings/settings';
import { settingsChanged } from '@/utils/store/settingsSlice';
import { formatCount } from '@/utils/text/formatCount';
import { formatRelativeDate } from '@/utils/text/formatDate';

import { SettingRow } from './SettingRow';
import { SettingsCard } from './SettingsCard';
import { StorageUsageRow } from './StorageUsageRow';
import { UnitSetting } from './UnitSetting';

const THEME_OPTIONS: SegmentOption<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];
const TEMPERATURE_OPTIONS = TEMPERATURE_UNITS.map((value) => ({ value, label: `°${value}` }));
const PRESSURE_OPTIONS = PRESSURE_UNITS.map((value) => ({ value, label: value }));
const PAGE_SIZE_OPTIONS = PAGE_SIZES.map((value) => ({ value, label: value }));

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const lastBackupAt = useAppSelector((state) => state.history.lastBackupAt);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            minSegmentWidth={64}
            onChange={(theme) => dispatch(settingsChanged({ theme }))}
          />
        </Section>
        <Section title="At the bench">
          <SettingsCard>
            <SettingRow label="Default total drops">
              <Stepper
                label="Default total drops"
                value={settings.defaultDrops}
                valueText={formatCount(settings.defaultDrops, 'drop')}
                range={TOTAL_DROPS_RANGE}
                onChange={(defaultDrops) => dispatch(settingsChanged({ defaultDrops }))}
              />
            </SettingRow>
            <ListRow
              label="My nozzles"
              detail={formatCount(settings.nozzleSizes.length, 'size')}
              onPress={() => navigation.navigate('Nozzles')}
            />
            <SwitchRow
              label="Haptics"
              isOn={settings.haptics}
              onChange={(haptics) => dispatch(settingsChanged({ haptics }))}
            />
          </SettingsCard>
        </Section>
        <Section title="Units">
          <SettingsCard>
            <UnitSetting label="Temperature" settingKey="tempUnit" options={TEMPERATURE_OPTIONS} />
            <UnitSetting label="Pressure" settingKey="pressureUnit" options={PRESSURE_OPTIONS} />
            <UnitSetting label="PDF page" settingKey="pageSize" options={PAGE_SIZE_OPTIONS} />
          </SettingsCard>
        </Section>
        <Section title="Your data">
          <SettingsCard>
            <StorageUsageRow />
            <ListRow
              label="Back up to a file"
              detail={lastBackupAt ? `Last: ${formatRelativeDate(lastBackupAt)}` : 'Never'}
              onPress={() => navigation.navigate('Backup')}
            />
            <ListRow label="Restore from a file" onPress={() => navigation.navigate('Restore')} />
            <ListRow label="About and safety" onPress={() => navigation.navigate('About')} />
          </SettingsCard>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

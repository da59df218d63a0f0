import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { IconCircle } from '@/components/common/IconCircle';
import { Section } from '@/components/common/Section';

import { IconList, type IconListItem } from './IconList';
import { StepLayout } from './StepLayout';

const RESTORE_RULES: IconListItem[] = [
  {
    icon: 'eye-outline',
    label: 'You see it first',
    description: 'Nothing changes until you confirm',
  },
  {
    icon: 'call-merge',
    label: 'It adds to your journal',
    description: 'No recipe or paint is deleted',
  },
  {
    icon: 'history',
    label: 'The newer edit wins',
    description: "An old backup can't undo later edits",
  },
];

type RestoreIntroStepProps = { isPicking: boolean; onChooseFile: () => void };

export function RestoreIntroStep({ isPicking, onChooseFile }: RestoreIntroStepProps): ReactNode {
  return (
    <StepLayout
      illustration={<IconCircle icon="tray-arrow-down" color="onSurface" />}
      title="Bring it all back"
      message="Choose a Skimdrop backup made on this device or another one."
      actions={<Button label="Choose a file" isBusy={isPicking} onPress={onChooseFile} />}
    >
      <Section title="How restoring works">
        <IconList items={RESTORE_RULES} />
      </Section>
    </StepLayout>
  );
}

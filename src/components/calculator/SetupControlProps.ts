import type { SetupChanges } from '@/utils/mix/editMixInput';
import type { MixSetup } from '@/utils/mix/mixInput';

/** The props of a control that edits the input named `Key`. */
export type SetupControlProps<Key extends keyof SetupChanges> = Pick<MixSetup, Key> & {
  onChange: (changes: Pick<MixSetup, Key>) => void;
};

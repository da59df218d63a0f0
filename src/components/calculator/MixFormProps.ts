import type { MixFormUpdate, MixFormValue } from '@/utils/mix/mixFormValue';

export type MixFormProps = {
  value: MixFormValue;
  /** Keep its identity stable, or every control re-renders on each slider step. */
  onChange: (update: MixFormUpdate) => void;
};

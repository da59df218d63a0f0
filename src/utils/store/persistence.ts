import { isAction, type Middleware } from '@reduxjs/toolkit';
import {
  createTransform,
  KEY_PREFIX,
  PAUSE,
  REHYDRATE,
  type PersistConfig,
  type Transform,
} from 'redux-persist';
import * as v from 'valibot';

import { createMixFormValue } from '@/utils/mix/mixFormValue';
import { mixInputSchema } from '@/utils/mix/mixInput';
import type { KeyValueStorage } from '@/utils/services/KeyValueStorage';
import { settingsSchema } from '@/utils/settings/settings';
import { STORAGE_FORMAT_VERSION } from '@/utils/storage/formatVersion';

import type { CalculatorState } from './calculatorSlice';
import { historySchema } from './historySlice';
import type { RootState } from './rootReducer';

const PERSIST_KEY = 'preferences';
/** Limits the writes during a slider drag. */
const WRITE_THROTTLE_MS = 300;

const versionSchema = v.looseObject({ version: v.literal(STORAGE_FORMAT_VERSION) });

/** A transform that throws on read makes the rehydration fail, which pauses all writes. */
function createValidator(key: string, schema: v.GenericSchema): Transform<unknown, unknown> {
  return createTransform(null, (value) => v.parse(schema, value), { whitelist: [key] });
}

const calculatorTransform = createTransform<CalculatorState, unknown>(
  ({ form }) => form.input,
  (input) => ({ form: createMixFormValue(v.parse(mixInputSchema, input)), loadCount: 0 }),
  { whitelist: ['calculator'] },
);

export function createPersistConfig(
  storage: KeyValueStorage,
  onWriteError: () => void,
): PersistConfig<RootState> {
  return {
    key: PERSIST_KEY,
    version: STORAGE_FORMAT_VERSION,
    storage,
    whitelist: ['settings', 'calculator', 'history'],
    transforms: [
      createValidator('_persist', versionSchema),
      createValidator('settings', settingsSchema),
      createValidator('history', historySchema),
      calculatorTransform,
    ],
    throttle: WRITE_THROTTLE_MS,
    // After its default timeout, redux-persist overwrites the stored value with the initial state.
    timeout: 0,
    writeFailHandler: onWriteError,
  };
}

/** Pauses redux-persist before a failed read makes it overwrite the stored value. */
export function createReadErrorGuard(onReadError: () => void): Middleware {
  return () => (next) => (action) => {
    if (isAction(action) && action.type === REHYDRATE && 'err' in action && action.err) {
      next({ type: PAUSE });
      onReadError();
    }
    return next(action);
  };
}

export function deletePreferences(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(KEY_PREFIX + PERSIST_KEY);
}

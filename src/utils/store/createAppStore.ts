import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { Services } from '@/utils/services/Services';
import { createRepositories } from '@/utils/storage/createRepositories';

import type { AppDispatch, ThunkServices } from './AppThunk';
import { noticeShown } from './noticeSlice';
import { createPersistConfig, createReadErrorGuard } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import { createWidgetListener, widgetFlushRequested } from './widgetListener';

export type AppStore = {
  store: Store<RootState> & { dispatch: AppDispatch };
  /** Resolves once the settings and calculator inputs are read. After 'failed', none is written. */
  loadResult: Promise<'loaded' | 'failed'>;
  /** Writes the throttled changes and a pending widget update at once. */
  flushWrites: () => void;
};

export function createAppStore(services: Services): AppStore {
  const thunkServices: ThunkServices = {
    ...services,
    repositories: createRepositories(services.storage),
  };
  let hasReadError = false;

  const persistConfig = createPersistConfig(services.storage, () => {
    store.dispatch(noticeShown('Storage full. Your latest settings are not saved.'));
  });
  const readErrorGuard = createReadErrorGuard(() => {
    hasReadError = true;
  });

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        // Both development checks traverse the whole journal on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(readErrorGuard, createWidgetListener(services.widgetStore)),
  });

  const persistor = persistStore(store);
  const loadResult: AppStore['loadResult'] = new Promise((resolve) => {
    persistor.subscribe(() => resolve(hasReadError ? 'failed' : 'loaded'));
  });

  function flushWrites(): void {
    store.dispatch(widgetFlushRequested());
    void persistor.flush();
  }

  return { store, loadResult, flushWrites };
}

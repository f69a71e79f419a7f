import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore } from 'redux-persist';
import type { AppServices } from '../createAppServices';
import { startAutosave } from './autosave';
import { startPlayerSync } from './playback';
import { rootReducer } from './rootReducer';
import type { StartListening } from './types';

export function createAppStore(services: AppServices) {
  const listeners = createListenerMiddleware({ extra: services });
  const startListening = listeners.startListening as StartListening;
  startAutosave(startListening);
  startPlayerSync(startListening);

  const reducer = persistReducer(
    {
      key: 'giusto',
      version: 1,
      storage: services.device.preferenceStorage,
      // Projects and their settings are stored in SQLite only.
      whitelist: ['preferences', 'editorView'],
      // After a timeout, redux-persist would overwrite the stored values with the defaults.
      timeout: 0,
    },
    rootReducer,
  );

  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk the whole state, waveforms included, on every action.
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          ignoredActions: [
            PERSIST,
            'editor/waveformLoaded',
            'projects/libraryLoaded',
          ],
        },
      }).prepend(listeners.middleware),
  });
  return { store, persistor: persistStore(store) };
}

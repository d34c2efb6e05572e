import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from 'redux-remember';

import { accountSlice } from './accountSlice';
import { blockedAuthorsSlice } from './blockedAuthorsSlice';
import { boardEditsSlice } from './boardEditsSlice';
import { cancelledUploadsSlice } from './cancelledUploadsSlice';
import { deviceSlice } from './deviceSlice';
import { draftsSlice } from './draftsSlice';
import { fileImportsSlice } from './fileImportsSlice';
import { ownedItemsSlice } from './ownedItemsSlice';
import { preferencesSlice } from './preferencesSlice';
import { recentPhrasesSlice } from './recentPhrasesSlice';
import { segmentFormsSlice } from './segmentFormsSlice';
import { sessionSlice } from './sessionSlice';
import { unsentTextsSlice } from './unsentTextsSlice';
import { uploadedMediaSlice } from './uploadedMediaSlice';
import { uploadsSlice } from './uploadsSlice';

/** Each is stored as JSON under `sayso:<name>`. Changing a shape needs a migration. */
const PERSISTED_SLICES = [
  accountSlice,
  blockedAuthorsSlice,
  boardEditsSlice,
  cancelledUploadsSlice,
  deviceSlice,
  draftsSlice,
  ownedItemsSlice,
  preferencesSlice,
  recentPhrasesSlice,
  segmentFormsSlice,
  uploadedMediaSlice,
] as const;

const rootReducer = combineSlices(
  ...PERSISTED_SLICES,
  fileImportsSlice,
  sessionSlice,
  unsentTextsSlice,
  uploadsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

/** Resolves once the store holds the state that was saved on the phone. */
export function createStore(onStorageError: (error: unknown) => void): Promise<AppStore> {
  const listenerMiddleware = createListenerMiddleware();
  const persistedKeys = PERSISTED_SLICES.map((slice) => slice.name);
  const store = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware().prepend(listenerMiddleware.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(AsyncStorage, persistedKeys, {
          prefix: 'sayso:',
          errorHandler: onStorageError,
        }),
      ),
  });

  return new Promise((resolve) => {
    listenerMiddleware.startListening({ type: REMEMBER_REHYDRATED, effect: () => resolve(store) });
  });
}

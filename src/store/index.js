import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import { authSlice, signedOut } from '../features/auth/authSlice';
import { messageDraftSlice } from '../features/chat/messageDraftSlice';
import { uploadProgressSlice } from '../features/media/uploadProgressSlice';
import { notificationSlice } from '../features/notification/notificationSlice';
import { groupUpdateSlice } from '../features/session/groupUpdateSlice';
import { sessionDraftSlice } from '../features/session/sessionDraftSlice';
import { settingsSlice } from '../features/settings/settingsSlice';
import { ticketSlice } from '../features/ticket/ticketSlice';
import { navigationSlice } from '../navigation/navigationSlice';
import { queueSlice } from '../services/queueSlice';

const STORAGE_VERSION = 1;

const combinedReducer = combineSlices(
  authSlice,
  messageDraftSlice,
  groupUpdateSlice,
  navigationSlice,
  notificationSlice,
  queueSlice,
  sessionDraftSlice,
  settingsSlice,
  ticketSlice,
  uploadProgressSlice,
);

/** Sign-out keeps the device's settings and resets everything that belongs to the account. */
function reduceRootState(state, action) {
  return combinedReducer(signedOut.match(action) ? { settings: state.settings } : state, action);
}

/** Thunks receive `{ services, queryClient, queryPersistence }` as their third argument. */
export function createStore({ services, queryClient, queryPersistence }) {
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'state',
        version: STORAGE_VERSION,
        storage: services.storage,
        blacklist: [uploadProgressSlice.name],
        // With a timeout, slow storage would be replaced by the initial state.
        timeout: 0,
      },
      reduceRootState,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, queryClient, queryPersistence } },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
      }),
  });
  return { store, persistor: persistStore(store) };
}

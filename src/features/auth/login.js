/** Thunks that keep the keychain, the API client, the query cache and the store consistent. */
import { setApiToken } from '../../api/client';
import { getAccountKey } from '../profile/profileQueries';
import { selectUserId, signedIn, signedOut } from './authSlice';

export function startLogin({ token, user }) {
  return async (dispatch, getState, { services, queryClient, queryPersistence }) => {
    await services.secureStorage.setToken(token);
    // A response to the previous account can have arrived after its sign-out.
    queryClient.removeQueries({ type: 'inactive' });
    await queryPersistence.restoreCache(user.id);
    setApiToken(token);
    queryClient.setQueryData(getAccountKey(user.id), user);
    dispatch(signedIn(user.id));
  };
}

export function endLogin() {
  return async (dispatch, getState, { services, queryClient, queryPersistence }) => {
    setApiToken(null);
    dispatch(signedOut());
    queryClient.clear();
    await Promise.all([queryPersistence.eraseCache(), services.secureStorage.deleteToken()]);
  };
}

export function restoreLogin() {
  return async (dispatch, getState, { services, queryPersistence }) => {
    const userId = selectUserId(getState());
    // The iOS keychain outlives an uninstall, so a token without a stored user id is ignored.
    if (!userId) {
      return;
    }
    // An unreadable keychain entry is equivalent to none: the user signs in again.
    const token = await services.secureStorage.getToken().catch(() => null);
    if (token) {
      setApiToken(token);
      await queryPersistence.restoreCache(userId);
    } else {
      dispatch(signedOut());
    }
  };
}

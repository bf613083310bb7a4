import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { useServices } from '../../services/ServicesContext';
import { getAccountKey } from '../profile/profileQueries';
import * as authApi from './authApi';
import { nameSuggested } from './authSlice';
import { endLogin, startLogin } from './login';

/** A mutation whose `mutationFn` resolves to an `AuthResponse`, or to null if it is cancelled. */
function useLoginMutation(mutationFn) {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn,
    async onSuccess(response) {
      if (response) {
        dispatch(nameSuggested(response.suggestedName));
        await dispatch(startLogin(response));
      }
    },
  });
}

export function useEmailAuthMutation() {
  return useLoginMutation(({ isNewAccount, ...credentials }) =>
    isNewAccount ? authApi.registerUser(credentials) : authApi.logInUser(credentials),
  );
}

export function useProviderSignInMutation() {
  const { identity } = useServices();
  return useLoginMutation(async provider => {
    const { nonce } = await authApi.issueNonce();
    const credential = await identity.signIn(provider, { nonce });
    return credential && authApi.logInWithProvider({ provider, nonce, ...credential });
  });
}

export function useSendResetCodeMutation() {
  return useMutation({ mutationFn: authApi.sendResetCode });
}

export function useResetPasswordMutation() {
  return useLoginMutation(authApi.resetPassword);
}

export function useSendVerificationCodeMutation() {
  return useMutation({ mutationFn: authApi.sendVerificationCode });
}

export function useVerifyEmailMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: authApi.verifyEmail,
    onSuccess: account => queryClient.setQueryData(getAccountKey(account.id), account),
  });
}

export function useSignOutMutation() {
  const dispatch = useDispatch();
  // The device signs out even when the server is unreachable.
  return useMutation({ mutationFn: authApi.logOutUser, onSettled: () => dispatch(endLogin()) });
}

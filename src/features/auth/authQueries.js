import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { logInUser, logOutUser, registerUser } from './authApi';
import { endLogin, startLogin } from './login';

export function useEmailAuthMutation() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: ({ isNewAccount, email, password }) =>
      isNewAccount ? registerUser({ email, password }) : logInUser({ email, password }),
    onSuccess: response => dispatch(startLogin(response)),
  });
}

export function useSignOutMutation() {
  const dispatch = useDispatch();
  // The device signs out even when the server is unreachable.
  return useMutation({ mutationFn: logOutUser, onSettled: () => dispatch(endLogin()) });
}

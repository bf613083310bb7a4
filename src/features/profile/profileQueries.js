import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { selectUserId } from '../auth/authSlice';
import { getAccount, updateAccount } from './profileApi';

export const getAccountKey = userId => ['account', userId];

/** `data` is always defined on the screens that follow sign-in. */
export function useAccountQuery() {
  const userId = useSelector(selectUserId);
  return useQuery({
    queryKey: getAccountKey(userId),
    queryFn: getAccount,
    enabled: Boolean(userId),
  });
}

export function useUpdateAccountMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccount,
    onSuccess: account => queryClient.setQueryData(getAccountKey(account.id), account),
  });
}

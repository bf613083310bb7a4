import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { cursorPaginationOptions } from '../../api/pagination';
import { showErrorToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { selectUserId } from '../auth/authSlice';
import * as profileApi from './profileApi';

// The prefix of every query that depends on who the user's contacts are.
const PEOPLE_KEY = ['people'];

export const getAccountKey = userId => ['account', userId];

/** `data` is always defined on the screens that follow sign-in. */
export function useAccountQuery() {
  const userId = useSelector(selectUserId);
  return useQuery({
    queryKey: getAccountKey(userId),
    queryFn: profileApi.getAccount,
    enabled: Boolean(userId),
  });
}

export function useUpdateAccountMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: profileApi.updateAccount,
    onSuccess: account => queryClient.setQueryData(getAccountKey(account.id), account),
  });
}

export function useWeeklyProgressQuery() {
  const { locale } = useServices();
  return useQuery({
    queryKey: ['weeklyProgress'],
    queryFn: () => profileApi.getWeeklyProgress(locale.getTimeZone()),
  });
}

export function useUserProfileQuery(userId) {
  return useQuery({
    queryKey: [...PEOPLE_KEY, 'profile', userId],
    queryFn: () => profileApi.getUserProfile(userId),
  });
}

function usePeopleListQuery(listName, fetchPage) {
  return useInfiniteQuery({
    queryKey: [...PEOPLE_KEY, listName],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    ...cursorPaginationOptions,
  });
}

/** `data` is a list of `{id, displayName, avatar, sharedSessionCount}`, where `id` is a user id. */
export const useContactsQuery = () => usePeopleListQuery('contacts', profileApi.listContacts);

export const useTeammatesQuery = () => usePeopleListQuery('teammates', profileApi.listTeammates);

export const useBlockedUsersQuery = () =>
  usePeopleListQuery('blocked', profileApi.listBlockedUsers);

function useContactMutation(options) {
  const queryClient = useQueryClient();
  return useMutation({
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PEOPLE_KEY }),
    ...options,
  });
}

export const useAddContactMutation = () =>
  useContactMutation({ mutationFn: profileApi.addContact, onError: showErrorToast });

export const useRemoveContactMutation = () =>
  useContactMutation({ mutationFn: profileApi.removeContact });

/** A block changes what chats, memories, profiles and Discover contain, so all are refetched. */
function useBlockChangeMutation(options) {
  const queryClient = useQueryClient();
  return useMutation({ onSuccess: () => queryClient.invalidateQueries(), ...options });
}

export const useBlockUserMutation = () =>
  useBlockChangeMutation({ mutationFn: profileApi.blockUser });

export const useUnblockUserMutation = () =>
  useBlockChangeMutation({ mutationFn: profileApi.unblockUser, onError: showErrorToast });

export const useReportMutation = () => useMutation({ mutationFn: profileApi.createReport });

import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { showErrorToast, showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { endLogin } from '../auth/login';
import { deleteAccount, exportAccount } from './settingsApi';

export function useExportAccountMutation() {
  const { share } = useServices();
  return useMutation({
    async mutationFn() {
      const text = JSON.stringify(await exportAccount(), null, 2);
      await share.shareFile({
        fileName: 'third-half-data.json',
        mimeType: 'application/json',
        text,
      });
    },
    onError: showErrorToast,
  });
}

export function useDeleteAccountMutation() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await dispatch(endLogin());
      showToast({ title: 'Your account is deleted', message: 'Thanks for playing.' });
    },
  });
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { getErrorMessage } from '../../api/errorMessages';
import { selectSuggestedName } from '../auth/authSlice';
import { useUploadMutation } from '../media/mediaQueries';
import { useAccountQuery, useUpdateAccountMutation } from './profileQueries';
import { profileSchema } from './profileSchema';

/** A chosen photo uploads at once, and becomes the profile's photo when the form is saved. */
function usePhotoDraft(savedUrl) {
  const upload = useUploadMutation();
  const [isRemoved, setIsRemoved] = useState(false);
  return {
    upload,
    url: upload.variables?.uri ?? (isRemoved ? null : savedUrl),
    // Undefined keeps the saved photo, and null removes it.
    id: upload.data?.id ?? (isRemoved ? null : undefined),
    removePhoto() {
      upload.reset();
      setIsRemoved(true);
    },
  };
}

/** The form state that profile setup and "Edit profile" share. */
export function useProfileForm({ extraChanges } = {}) {
  const { data: account } = useAccountQuery();
  const suggestedName = useSelector(selectSuggestedName);
  const photo = usePhotoDraft(account.avatar.photoUrl);
  const updateMutation = useUpdateAccountMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      displayName: account.displayName ?? suggestedName,
      weeklyGoal: account.weeklyGoal,
    },
    resolver: yupResolver(profileSchema),
  });

  return {
    control,
    photo,
    hasChanges: formState.isDirty || photo.url !== account.avatar.photoUrl,
    canSave: !photo.upload.isPending && !photo.upload.isError,
    isSaving: updateMutation.isPending,
    isSaved: updateMutation.isSuccess,
    errorMessage: getErrorMessage(updateMutation.error),
    saveProfile: handleSubmit(values =>
      updateMutation.mutate({ ...values, photoId: photo.id, ...extraChanges }),
    ),
  };
}

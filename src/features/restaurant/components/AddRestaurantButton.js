import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { getErrorMessage } from '../../../api/errorMessages';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { SheetContent } from '../../../components/SheetContent';
import { useSheets } from '../../../components/useSheets';
import { useAddRestaurantMutation } from '../restaurantQueries';

const restaurantSchema = object({ name: string().trim().required("Enter the restaurant's name.") });

function RestaurantForm({ sessionId, onAdded }) {
  const addMutation = useAddRestaurantMutation(sessionId);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { name: '', address: '' },
    resolver: yupResolver(restaurantSchema),
  });
  const submitForm = handleSubmit(body => addMutation.mutate(body, { onSuccess: onAdded }));

  return (
    <SheetContent
      title="Add a restaurant"
      subtitle="Everyone can vote for it."
      error={getErrorMessage(addMutation.error)}
      footer={
        <Button label="Add to the vote" isLoading={addMutation.isPending} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Restaurant name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="next"
        maxLength={100}
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address (optional)"
        enterKeyHint="done"
        maxLength={150}
        onSubmitEditing={submitForm}
      />
    </SheetContent>
  );
}

export function AddRestaurantButton({ sessionId }) {
  const { openSheet, closeSheet, getSheetProps } = useSheets();
  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label="Add a restaurant"
        onPress={() => openSheet('form')}
      />
      <BottomSheet {...getSheetProps('form')}>
        <RestaurantForm sessionId={sessionId} onAdded={closeSheet} />
      </BottomSheet>
    </>
  );
}

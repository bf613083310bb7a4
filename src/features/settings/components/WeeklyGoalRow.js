import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { SheetContent } from '../../../components/SheetContent';
import { useSheets } from '../../../components/useSheets';
import { formatCount } from '../../../utils/text';
import { WeeklyGoalField } from '../../profile/components/WeeklyGoalField';
import { useUpdateAccountMutation } from '../../profile/profileQueries';
import { SettingsRow } from './SettingsRow';

function WeeklyGoalForm({ savedGoal, onSaved }) {
  const [weeklyGoal, setWeeklyGoal] = useState(savedGoal);
  const updateMutation = useUpdateAccountMutation();
  return (
    <SheetContent
      title="Set your pace"
      subtitle="Every session you play from Monday to Sunday counts."
      error={getErrorMessage(updateMutation.error)}
      footer={
        <Button
          label="Save goal"
          isLoading={updateMutation.isPending}
          onPress={() => updateMutation.mutate({ weeklyGoal }, { onSuccess: onSaved })}
        />
      }
    >
      <WeeklyGoalField value={weeklyGoal} onChange={setWeeklyGoal} />
    </SheetContent>
  );
}

export function WeeklyGoalRow({ weeklyGoal }) {
  const { openSheet, closeSheet, getSheetProps } = useSheets();
  return (
    <>
      <SettingsRow
        icon="target"
        title="Weekly goal"
        subtitle={`${formatCount(weeklyGoal, 'session')} a week`}
        onPress={() => openSheet('form')}
      />
      <BottomSheet {...getSheetProps('form')}>
        <WeeklyGoalForm savedGoal={weeklyGoal} onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}

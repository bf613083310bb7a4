import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { SheetContent } from '../../../components/SheetContent';
import { useActionAfterClose } from '../../../components/useActionAfterClose';
import { getLeaders } from '../../session/votes';
import { useFinaliseSessionMutation } from '../restaurantQueries';
import { RestaurantChoice } from './RestaurantChoice';

function getHeader(options) {
  if (options.length === 0) {
    return { title: 'Skip Act 2?', subtitle: 'Everyone gets a ticket for the game only.' };
  }
  const isTie = getLeaders(options).length > 1;
  return {
    title: 'Choose the winner',
    subtitle: isTie ? "It's a tie, so you decide." : 'Voting closes and everyone gets the ticket.',
  };
}

function WinnerForm({ session, onFinalised }) {
  const mutation = useFinaliseSessionMutation(session.id);
  const options = [...session.restaurantOptions].sort(
    (first, second) => second.voteCount - first.voteCount,
  );
  const leaders = getLeaders(options);
  const [selectedId, setSelectedId] = useState(leaders.length === 1 ? leaders[0].id : null);
  const finaliseWith = optionId => mutation.mutate(optionId, { onSuccess: onFinalised });
  const hasOptions = options.length > 0;

  return (
    <SheetContent
      {...getHeader(options)}
      error={getErrorMessage(mutation.error)}
      footer={
        <ButtonRow>
          <Button
            variant={hasOptions ? 'secondary' : 'primary'}
            label="Just the game"
            isLoading={mutation.isPending && mutation.variables === null}
            onPress={() => finaliseWith(null)}
          />
          {hasOptions && (
            <Button
              label="Confirm winner"
              disabled={!selectedId}
              isLoading={mutation.isPending && mutation.variables !== null}
              onPress={() => finaliseWith(selectedId)}
            />
          )}
        </ButtonRow>
      }
    >
      {options.map(option => (
        <RestaurantChoice
          key={option.id}
          session={session}
          option={option}
          isSelected={option.id === selectedId}
          onPress={() => setSelectedId(option.id)}
        />
      ))}
    </SheetContent>
  );
}

export function CloseVoteSheet({ session, isVisible, onClose, onFinalised }) {
  const { closeThenRun, handleHidden } = useActionAfterClose(onClose);
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} onHidden={handleHidden}>
      <WinnerForm session={session} onFinalised={() => closeThenRun(onFinalised)} />
    </BottomSheet>
  );
}

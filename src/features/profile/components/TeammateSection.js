import { View } from 'react-native';

import { LoadMoreButton } from '../../../components/LoadMoreButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAddContactMutation } from '../profileQueries';
import { describeLastSession } from '../profileText';
import { PersonRow } from './PersonRow';
import { RowButton } from './RowButton';

function TeammateRow({ teammate }) {
  const addMutation = useAddContactMutation();
  return (
    <PersonRow user={teammate} subtitle={describeLastSession(teammate)}>
      <RowButton
        icon="plus"
        label="Add contact"
        aria-label={`Add contact ${teammate.displayName}`}
        isLoading={addMutation.isPending}
        onPress={() => addMutation.mutate(teammate.id)}
      />
    </PersonRow>
  );
}

export function TeammateSection({ query }) {
  if (query.data.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Played with" />
      {query.data.map(teammate => (
        <TeammateRow key={teammate.id} teammate={teammate} />
      ))}
      <LoadMoreButton query={query} />
    </View>
  );
}

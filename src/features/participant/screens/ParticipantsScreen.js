import { useState } from 'react';
import { SectionList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { useSheets } from '../../../components/useSheets';
import { spacing } from '../../../theme/theme';
import { formatCount, joinDetails } from '../../../utils/text';
import { createSessionScreen } from '../../session/createSessionScreen';
import { isOpen, isOrganiser } from '../../session/sessionRules';
import { GroupActions } from '../components/GroupActions';
import { ParticipantMenu } from '../components/ParticipantMenu';
import { ParticipantRow } from '../components/ParticipantRow';
import { buildParticipantSections } from '../participantSections';

const countPeople = participants => formatCount(participants.length, 'person', 'people');

function ParticipantList({ session }) {
  const insets = useSafeAreaInsets();
  const sheets = useSheets();
  // The target outlives the menu, so that the sheets which follow it can name the participant.
  const [menuTarget, setMenuTarget] = useState(session.participants[0]);

  function openMenu(participant) {
    setMenuTarget(participant);
    sheets.openSheet('menu');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Group"
          subtitle={joinDetails(session.sport, countPeople(session.participants))}
        />
      }
    >
      <SectionList
        sections={buildParticipantSections(session)}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} hint={countPeople(section.data)} />
        )}
        renderItem={({ item }) => (
          <ParticipantRow session={session} participant={item} onOpenMenu={() => openMenu(item)} />
        )}
        ListHeaderComponent={
          isOrganiser(session) && isOpen(session) ? <GroupActions session={session} /> : null
        }
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: insets.bottom }}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
      />
      <ParticipantMenu session={session} participant={menuTarget} sheets={sheets} />
    </Screen>
  );
}

export const ParticipantsScreen = createSessionScreen(ParticipantList);

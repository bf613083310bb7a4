import { useNavigation } from '@react-navigation/native';

import { ActionSheet } from '../../../../components/ActionSheet';
import { IconButton } from '../../../../components/IconButton';
import { useSheets } from '../../../../components/useSheets';
import { ReportSheet } from '../../../profile/components/ReportSheet';
import { isOpen, isOrganiser } from '../../sessionRules';
import { useSessionLink } from '../../useSessionLink';
import { LeaveSessionSheet } from './LeaveSessionSheet';
import { OrganiserSheets, useOrganiserActions } from './OrganiserActions';

/** The share and menu buttons of the top bar, with the sheets that the menu opens. */
export function SessionMenu({ session }) {
  const navigation = useNavigation();
  const { shareLink, copyLink } = useSessionLink(session);
  const { openSheet, getSheetProps } = useSheets();
  const organiserActions = useOrganiserActions(session, openSheet);
  const memberActions = [
    { label: 'Report session', icon: 'flag-outline', onPress: () => openSheet('report') },
    {
      label: 'Leave session',
      icon: 'exit-to-app',
      isDestructive: true,
      onPress: () => openSheet('leave'),
    },
  ];
  const actions = [
    {
      label: 'See the group',
      icon: 'account-multiple-outline',
      onPress: () => navigation.navigate('Participants', { sessionId: session.id }),
    },
    { label: 'Copy link', icon: 'content-copy', onPress: copyLink },
    ...(isOrganiser(session) ? organiserActions : memberActions),
  ];

  return (
    <>
      {isOpen(session) && (
        <IconButton
          variant="onColor"
          icon="export-variant"
          label="Share link"
          onPress={shareLink}
        />
      )}
      <IconButton
        variant="onColor"
        icon="dots-horizontal"
        label="More"
        onPress={() => openSheet('menu')}
      />
      <ActionSheet title={session.sport} actions={actions} {...getSheetProps('menu')} />
      <OrganiserSheets session={session} getSheetProps={getSheetProps} />
      <ReportSheet target={{ type: 'session', id: session.id }} {...getSheetProps('report')} />
      <LeaveSessionSheet session={session} {...getSheetProps('leave')} />
    </>
  );
}

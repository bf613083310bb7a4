import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet } from '../../../../components/ActionSheet';
import { IconButton } from '../../../../components/IconButton';
import { isOpen, isOrganiser } from '../../sessionRules';
import { useSessionLink } from '../../useSessionLink';
import { CancelSessionSheet } from './CancelSessionSheet';
import { LeaveSessionSheet } from './LeaveSessionSheet';

/** The share and menu buttons of the top bar, with the sheets that the menu opens. */
export function SessionMenu({ session }) {
  const navigation = useNavigation();
  const { shareLink, copyLink } = useSessionLink(session);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const canManage = isOrganiser(session) && isOpen(session);

  const actions = [
    { label: 'Copy link', icon: 'content-copy', onPress: copyLink },
    canManage &&
      session.status === 'voting' && {
        label: 'Edit times',
        icon: 'clock-edit-outline',
        onPress: () => navigation.navigate('EditSlots', { sessionId: session.id }),
      },
    canManage && {
      label: 'Cancel session',
      icon: 'calendar-remove-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('cancel'),
    },
    !isOrganiser(session) && {
      label: 'Leave session',
      icon: 'exit-to-app',
      isDestructive: true,
      onPress: () => setOpenSheet('leave'),
    },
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
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={session.sport}
        actions={actions}
        onClose={closeSheet}
      />
      <CancelSessionSheet
        session={session}
        isVisible={openSheet === 'cancel'}
        onClose={closeSheet}
      />
      <LeaveSessionSheet session={session} isVisible={openSheet === 'leave'} onClose={closeSheet} />
    </>
  );
}

import { useState } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { BlockUserSheet } from './BlockUserSheet';
import { RemoveContactSheet } from './RemoveContactSheet';
import { ReportSheet } from './ReportSheet';

export function UserProfileMenu({ profile }) {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = [
    profile.isContact && {
      label: 'Remove contact',
      icon: 'account-minus-outline',
      onPress: () => setOpenSheet('remove'),
    },
    { label: 'Report profile', icon: 'flag-outline', onPress: () => setOpenSheet('report') },
    !profile.isBlocked && {
      label: 'Block user',
      icon: 'cancel',
      isDestructive: true,
      onPress: () => setOpenSheet('block'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More options"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={profile.displayName}
        actions={actions}
        onClose={closeSheet}
      />
      <RemoveContactSheet user={profile} isVisible={openSheet === 'remove'} onClose={closeSheet} />
      <BlockUserSheet user={profile} isVisible={openSheet === 'block'} onClose={closeSheet} />
      <ReportSheet
        target={{ type: 'profile', id: profile.id }}
        isVisible={openSheet === 'report'}
        onClose={closeSheet}
      />
    </>
  );
}

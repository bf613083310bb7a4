import { ActionSheet } from '../../../components/ActionSheet';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { useSheets } from '../../../components/useSheets';
import { BlockUserSheet } from './BlockUserSheet';
import { RemoveContactSheet } from './RemoveContactSheet';
import { ReportSheet } from './ReportSheet';

export function UserProfileMenu({ profile }) {
  const { openSheet, getSheetProps } = useSheets();
  const actions = [
    profile.isContact && {
      label: 'Remove contact',
      icon: 'account-minus-outline',
      onPress: () => openSheet('remove'),
    },
    { label: 'Report profile', icon: 'flag-outline', onPress: () => openSheet('report') },
    !profile.isBlocked && {
      label: 'Block user',
      icon: 'cancel',
      isDestructive: true,
      onPress: () => openSheet('block'),
    },
  ];

  return (
    <>
      <IconButton icon="dots-horizontal" label="More options" onPress={() => openSheet('menu')} />
      <ActionSheet
        {...getSheetProps('menu')}
        leading={<Avatar avatar={profile.avatar} />}
        title={profile.displayName}
        actions={actions}
      />
      <RemoveContactSheet user={profile} {...getSheetProps('remove')} />
      <BlockUserSheet user={profile} {...getSheetProps('block')} />
      <ReportSheet target={{ type: 'profile', id: profile.id }} {...getSheetProps('report')} />
    </>
  );
}

import { SportTile } from '../../../../components/SportTile';
import { UserAvatar } from '../UserAvatar';

export function ConversationAvatar({ conversation, size }) {
  return conversation.kind === 'session' ? (
    <SportTile sport={conversation.title} width={size} />
  ) : (
    <UserAvatar avatar={conversation.otherMembers[0]?.avatar} size={size} />
  );
}

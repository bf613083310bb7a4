import { Avatar } from '../../../../components/Avatar';
import { SportTile } from '../../../../components/SportTile';

export function ConversationAvatar({ conversation, size }) {
  return conversation.kind === 'session' ? (
    <SportTile sport={conversation.title} width={size} />
  ) : (
    <Avatar avatar={conversation.otherMembers[0]?.avatar} size={size} />
  );
}

import { isolateDirection } from '../../utils/text';

const TYPE_LABELS = { photo: 'Photo', video: 'Video' };

export const getMemoryLabel = memory =>
  `${TYPE_LABELS[memory.media.type]} by ${isolateDirection(memory.author.displayName)}`;

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useActionAfterClose } from '../../../../components/useActionAfterClose';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { LikeList } from './LikeList';

const HEIGHT_FRACTION = 0.58;
const TITLES = { likes: 'Likes', comments: 'Comments' };

/** Not a modal, so that profiles and sheets can open above it. `type` is likes or comments. */
export function ReactionPanel({ memory, type, onClose }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const height = useSafeAreaFrame().height * HEIGHT_FRACTION;
  const insets = useSafeAreaInsets();
  const paddingBottom = useKeyboardState(state => state.isVisible) ? 0 : insets.bottom;
  const [draft, setDraft] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const { closeThenRun, handleHidden } = useActionAfterClose(closeSheet);
  const requestClose = () => (draft.trim() ? setIsConfirming(true) : onClose());

  // Going back closes the panel before it closes the viewer.
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? requestClose() : navigation.dispatch(action),
  );

  return (
    <Animated.View entering={FadeInDown} style={[styles.panel, { height, paddingBottom }]}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {TITLES[type]}
        </Text>
        <IconButton variant="plain" icon="close" label={`Close ${type}`} onPress={requestClose} />
      </View>
      {type === 'likes' ? (
        <LikeList memory={memory} />
      ) : (
        <>
          <CommentList memory={memory} />
          <CommentComposer memory={memory} draft={draft} onDraftChange={setDraft} />
        </>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard your comment?"
        message="You haven't posted it yet."
        cancelLabel="Keep writing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => closeThenRun(onClose)}
        onClose={closeSheet}
        onHidden={handleHidden}
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    flexShrink: 1,
    marginTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
}));

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorText } from '../../../../components/ErrorText';
import { IconButton } from '../../../../components/IconButton';
import { PermissionSheet } from '../../../../components/PermissionSheet';
import { spacing } from '../../../../theme/theme';
import { formatCount } from '../../../../utils/text';
import { MediaSourceSheet } from '../../../media/components/MediaSourceSheet';
import { messageDraftChanged, selectMessageDraft } from '../../messageDraftSlice';
import { useVoiceRecorder } from '../../useVoiceRecorder';
import { MessageInput } from './MessageInput';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';

const MAX_BODY_LENGTH = 4000;

/** `onSend` receives `{body}` for text, and `{file}` for a photo or a voice clip. */
export function Composer({ conversationId, onSend }) {
  const dispatch = useDispatch();
  const draft = useSelector(state => selectMessageDraft(state, conversationId));
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const recorder = useVoiceRecorder({ onRecorded: file => onSend({ file }) });
  const setDraft = text => dispatch(messageDraftChanged({ conversationId, text }));
  const body = draft.trim();
  const excessLength = [...body].length - MAX_BODY_LENGTH;

  function sendText() {
    onSend({ body });
    setDraft('');
  }

  function renderAction() {
    if (recorder.mode === 'handsFree' || recorder.mode === 'stopped') {
      return (
        <IconButton
          variant="primary"
          icon="send"
          label="Send voice message"
          onPress={recorder.sendRecording}
        />
      );
    }
    if (recorder.mode === 'hold' || !body) {
      return <RecordButton recorder={recorder} />;
    }
    return (
      <IconButton
        variant="primary"
        icon="send"
        label="Send"
        disabled={excessLength > 0}
        onPress={sendText}
      />
    );
  }

  return (
    <>
      {excessLength > 0 && (
        <ErrorText
          message={`This message is ${formatCount(excessLength, 'character')} too long.`}
        />
      )}
      <View style={styles.row}>
        <View style={styles.fill}>
          {/* The input stays mounted during a recording, so an open keyboard does not close. */}
          <View aria-hidden={Boolean(recorder.mode)} style={styles.row}>
            <IconButton
              icon="camera-outline"
              label="Add a photo"
              onPress={() => setIsPhotoSheetOpen(true)}
            />
            <MessageInput value={draft} onChangeText={setDraft} />
          </View>
          {recorder.mode && <RecordingBar recorder={recorder} />}
        </View>
        {renderAction()}
      </View>
      <MediaSourceSheet
        isVisible={isPhotoSheetOpen}
        title="Send a photo"
        onSelect={file => onSend({ file })}
        onClose={() => setIsPhotoSheetOpen(false)}
      />
      <PermissionSheet
        isVisible={recorder.isPermissionDenied}
        title="Microphone access is off"
        message="Allow the microphone in Settings to send voice messages."
        onClose={recorder.dismissPermissionDenial}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  fill: { flex: 1 },
});

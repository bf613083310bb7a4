import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { getCodeMessage } from '../../../../api/errorMessages';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { SheetContent } from '../../../../components/SheetContent';
import { Touchable } from '../../../../components/Touchable';
import { useActionAfterClose } from '../../../../components/useActionAfterClose';
import { useSheets } from '../../../../components/useSheets';
import { entryQueued, entryRemoved } from '../../../../services/queueSlice';
import { MediaImage } from '../../../media/components/MediaImage';
import { getUploadLabel, UploadOverlay } from '../../../media/components/UploadOverlay';
import { useUploadState } from '../../../media/queuedUploads';

/** A memory that is still in the queue. A tap offers to discard it or, if it failed, to retry. */
export function UploadTile({ entry }) {
  const dispatch = useDispatch();
  const uploadState = useUploadState(entry);
  const { openSheet, closeSheet, getSheetProps } = useSheets();
  const { closeThenRun, handleHidden } = useActionAfterClose(closeSheet);
  const discardUpload = () => closeThenRun(() => dispatch(entryRemoved(entry.id)));
  const retryUpload = () => closeThenRun(() => dispatch(entryQueued(entry)));
  const { file } = entry.payload;
  const { hasFailed } = uploadState;

  return (
    <>
      <Touchable
        aria-label={`Your ${file.type}, ${getUploadLabel(uploadState)}`}
        style={styles.fill}
        onPress={() => openSheet('options')}
      >
        <MediaImage url={file.type === 'photo' ? file.uri : null} style={styles.fill}>
          <UploadOverlay {...uploadState} />
        </MediaImage>
      </Touchable>
      <BottomSheet {...getSheetProps('options')} onHidden={handleHidden}>
        <SheetContent
          title={hasFailed ? `Your ${file.type} wasn't added` : `Discard this ${file.type}?`}
          subtitle={hasFailed ? getCodeMessage(entry.errorCode) : "It hasn't been uploaded yet."}
          footer={
            <ButtonRow>
              <Button
                variant="secondary"
                label={hasFailed ? 'Try again' : 'Keep it'}
                onPress={hasFailed ? retryUpload : closeSheet}
              />
              <Button variant="destructive" label="Discard" onPress={discardUpload} />
            </ButtonRow>
          }
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

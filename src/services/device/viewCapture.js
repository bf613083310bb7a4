import { captureRef } from 'react-native-view-shot';

export const viewCapture = {
  /** Resolves to the file URI of a PNG of `view`. */
  async captureView(view) {
    const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // Android returns a URI; iOS returns a bare path.
    return path.startsWith('file://') ? path : `file://${path}`;
  },
};

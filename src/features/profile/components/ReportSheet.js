import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { RadioRow } from '../../../components/RadioRow';
import { SheetContent } from '../../../components/SheetContent';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { useActionAfterClose } from '../../../components/useActionAfterClose';
import { useReportMutation } from '../profileQueries';

const MAX_DETAILS_LENGTH = 500;
const REASON_LABELS = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or hate',
  inappropriate: 'Sexual or violent content',
  other: 'Something else',
};

function ReportForm({ target: initialTarget, onSent }) {
  // The caller may clear its target while the sheet slides out.
  const [target] = useState(initialTarget);
  const [reason, setReason] = useState(null);
  const [details, setDetails] = useState('');
  const reportMutation = useReportMutation();

  function sendReport() {
    const report = { targetType: target.type, targetId: target.id, reason, details };
    reportMutation.mutate(report, { onSuccess: onSent });
  }

  return (
    <SheetContent
      title={`Report this ${target.type}`}
      subtitle="What's wrong with it? They won't know who told us."
      error={getErrorMessage(reportMutation.error)}
      footer={
        <Button
          label="Send report"
          disabled={!reason}
          isLoading={reportMutation.isPending}
          onPress={sendReport}
        />
      }
    >
      <View role="radiogroup" aria-label="Reason">
        {Object.entries(REASON_LABELS).map(([value, label]) => (
          <RadioRow
            key={value}
            title={label}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <TextField
        label="Details (optional)"
        placeholder="Anything we should know?"
        enterKeyHint="done"
        maxLength={MAX_DETAILS_LENGTH}
        value={details}
        onChangeText={setDetails}
      />
    </SheetContent>
  );
}

/** `target` is `{type, id}`; `type` is message, memory, comment, profile or session. */
export function ReportSheet({ target, isVisible, onClose }) {
  const { closeThenRun, handleHidden } = useActionAfterClose(onClose);
  const showConfirmation = () =>
    showToast({ title: 'Report sent', message: "Thanks for telling us. We'll look into it." });

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} onHidden={handleHidden}>
      <ReportForm target={target} onSent={() => closeThenRun(showConfirmation)} />
    </BottomSheet>
  );
}

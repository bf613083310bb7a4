import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { SheetContent } from './SheetContent';

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  onClose,
  onHidden,
}) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} onHidden={onHidden}>
      <SheetContent
        title={title}
        subtitle={message}
        error={error}
        footer={
          <ButtonRow>
            <Button variant="secondary" label={cancelLabel} onPress={onClose} />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={() => onConfirm()}
            />
          </ButtonRow>
        }
      />
    </BottomSheet>
  );
}

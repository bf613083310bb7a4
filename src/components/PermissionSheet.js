import { useServices } from '../services/ServicesContext';
import { ConfirmSheet } from './ConfirmSheet';

/** Explains a denied permission and offers the system settings. */
export function PermissionSheet({ isVisible, title, message, onClose }) {
  const { permissions } = useServices();

  function openSettings() {
    onClose();
    permissions.openSettings();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={title}
      message={message}
      confirmLabel="Open Settings"
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}

import { readDeviceState, writeDeviceState } from './deviceState';
import { showSystemDialog } from './systemDialog';

const checkPermission = async name => !readDeviceState('deniedPermissions', []).includes(name);

export const permissions = {
  checkPermission,
  requestPermission: checkPermission,

  async openSettings() {
    const choice = await showSystemDialog({
      title: 'System settings',
      buttonLabels: ['Back', 'Allow all'],
    });
    if (choice === 'Allow all') {
      writeDeviceState('deniedPermissions', []);
    }
  },
};

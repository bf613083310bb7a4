import { readDeviceState, writeDeviceState } from './deviceState';
import { showSystemDialog } from './systemDialog';

export const calendar = {
  async addEvent(event) {
    const choice = await showSystemDialog({
      title: 'New event',
      text: Object.values(event).join('\n'),
      buttonLabels: ['Cancel', 'Save'],
    });
    if (choice === 'Save') {
      writeDeviceState('calendarEvents', [...readDeviceState('calendarEvents', []), event]);
    }
    return choice === 'Save';
  },
};

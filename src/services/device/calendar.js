import { presentEventCreatingDialog } from 'react-native-add-calendar-event';

export const calendar = {
  /** Opens the system's event editor, prefilled. Resolves to true if the user saved the event. */
  async addEvent({ title, start, end, location, notes }) {
    const { action } = await presentEventCreatingDialog({
      title,
      // The native parsers require milliseconds.
      startDate: new Date(start).toISOString(),
      endDate: new Date(end).toISOString(),
      location,
      notes,
    });
    return action === 'SAVED';
  },
};

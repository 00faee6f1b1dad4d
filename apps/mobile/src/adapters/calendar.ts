import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

interface CalendarEvent {
  title: string;
  notes: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface Calendar {
  /** Opens the system's form for a new event, which the user saves or dismisses. */
  openEventEditor: (event: CalendarEvent) => Promise<void>;
}

// The package's main entry point opens the form only with access to the user's calendars.
export const nativeCalendar: Calendar = {
  openEventEditor: async (event) => {
    const needsPermission = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
    if (needsPermission) await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync(event);
  },
};

/** June 4, 2030 is a Tuesday. */
export const getLocalTime = (time, day = '04') => `2030-06-${day}T${time}-07:00`;

export const WINDOW = {
  startsAt: getLocalTime('00:00:00'),
  endsAt: getLocalTime('00:00:00', '10'),
};
export const WEEKLY_KEY = {
  ...WINDOW,
  weeklyHours: { weekdays: ['tue', 'thu'], startTime: '12:00', endTime: '14:00' },
};

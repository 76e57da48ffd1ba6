jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({action: 'saved'})),
  requestCalendarPermissionsAsync: jest.fn(async () => ({granted: true})),
}));

jest.mock('expo-haptics', () => ({...jest.requireActual('expo-haptics'), impactAsync: jest.fn()}));

jest.mock('expo-location', () => ({
  Accuracy: {Low: 2},
  PermissionStatus: {UNDETERMINED: 'undetermined'},
  getForegroundPermissionsAsync: jest.fn(async () => ({status: 'undetermined', granted: false})),
  requestForegroundPermissionsAsync: jest.fn(async () => ({status: 'denied', granted: false})),
  getCurrentPositionAsync: jest.fn(),
}));

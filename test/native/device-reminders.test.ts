import * as Notifications from 'expo-notifications';

import { createDeviceReminders } from '../../src/native/device-reminders';

let mockSystem;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: (handler) => (mockSystem.handler = handler),
  setNotificationChannelAsync: async (id) => mockSystem.channelIds.add(id),
  getPermissionsAsync: async () => ({ granted: mockSystem.isGranted }),
  // As on Android 13, the prompt appears only if a channel exists.
  requestPermissionsAsync: async () => (mockSystem.isGranted = mockSystem.channelIds.size > 0),
  cancelAllScheduledNotificationsAsync: async () => (mockSystem.requests = []),
  scheduleNotificationAsync: async (request) => mockSystem.requests.push(request),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const REMINDERS = [
  { slot: 'am', hour: 8, minute: 0 },
  { slot: 'pm', hour: 19, minute: 30 },
];
const createResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => {
  mockSystem = { channelIds: new Set(), isGranted: false, requests: [], lastResponse: null };
});

test('creates the channel before it asks for permission', async () => {
  const reminders = createDeviceReminders();
  await reminders.requestPermission();
  expect(await reminders.hasPermission()).toBe(true);
});

test('replaces earlier reminders with two daily triggers that carry their slot', async () => {
  const reminders = createDeviceReminders();
  await reminders.replaceReminders(REMINDERS);
  await reminders.replaceReminders(REMINDERS);
  const [channelId] = mockSystem.channelIds;
  expect(mockSystem.requests.map(({ content, trigger }) => [content.data, trigger])).toEqual([
    [
      { type: 'daily', slot: 'am' },
      { type: 'daily', channelId, hour: 8, minute: 0 },
    ],
    [
      { type: 'daily', slot: 'pm' },
      { type: 'daily', channelId, hour: 19, minute: 30 },
    ],
  ]);
});

test('shows a reminder that arrives in the foreground', async () => {
  createDeviceReminders();
  expect(await mockSystem.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('reports the tap that launched the app once', () => {
  mockSystem.lastResponse = createResponse({ type: 'daily', slot: 'pm' });
  const listener = jest.fn();
  createDeviceReminders().subscribeToTaps(listener)();
  createDeviceReminders().subscribeToTaps(listener)();
  expect(listener.mock.calls).toEqual([['pm']]);
});

test('reports a tap while running, and ignores an unknown payload', () => {
  const listener = jest.fn();
  createDeviceReminders().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(createResponse({ type: 'daily', slot: 'noon' }));
  emitResponse(createResponse({ type: 'daily', slot: 'am' }));
  expect(listener.mock.calls).toEqual([['am']]);
});

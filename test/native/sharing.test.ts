import { getDocumentAsync } from 'expo-document-picker';
import { PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { captureView } from '../../src/native/capture-view';
import { deviceBackupFiles } from '../../src/native/device-backup-files';
import { deviceShareSheet } from '../../src/native/device-share-sheet';

const mockFiles = new Map();

// The learner always cancels, which the library reports as an error unless failOnCancel is false.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
  }),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    return {
      uri,
      size: mockFiles.get(uri)?.length,
      text: async () => mockFiles.get(uri),
      write: (text) => mockFiles.set(uri, text),
      create: ({ overwrite }) => {
        if (mockFiles.has(uri) && !overwrite) throw new Error('file already exists');
      },
    };
  },
}));

test('an image is shared from internal storage, and a cancel is not an error', async () => {
  await deviceShareSheet.shareImage('data:image/png;base64,AAAA');
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'data:image/png;base64,AAAA',
    useInternalStorage: true,
  });
});

test('the shared image gets exactly one .png extension', async () => {
  await deviceShareSheet.shareImage('data:image/png;base64,AAAA');
  const extensionFromLibrary = Platform.OS === 'android' ? '.png' : '';
  expect(Share.open.mock.lastCall[0].filename + extensionFromLibrary).toBe(
    'verbal-reasoning-score.png',
  );
});

test('a view is captured at the requested number of pixels', async () => {
  await captureView({}, { width: 1080, height: 1350 });
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const { width, height, result } = captureRef.mock.lastCall[1];
  expect([width * pixelsPerUnit, height * pixelsPerUnit, result]).toEqual([1080, 1350, 'data-uri']);
});

test('a second backup on the same day replaces the cached file and shares it', async () => {
  await deviceBackupFiles.shareFile('backup.json', 'first');
  await deviceBackupFiles.shareFile('backup.json', 'second');
  expect(mockFiles.get(Share.open.mock.lastCall[0].url)).toBe('second');
});

test('a picked file gives its size and its text', async () => {
  mockFiles.set('file:///cache/picked.json', '{}');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/picked.json' }],
  });
  const file = await deviceBackupFiles.pickFile();
  expect([file.byteCount, await file.readText()]).toEqual([2, '{}']);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceBackupFiles.pickFile()).toBeNull();
});

import { render } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { documentFiles } from './documentFiles';
import { createDocument } from '../../testing/fixtures/bookings';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

const CONTENT = '%PDF-1.7';
const VOUCHER = { ...createDocument(), sizeBytes: CONTENT.length };
const REQUEST = {
  url: 'https://api.example.com/documents/1',
  headers: { Authorization: 'Bearer token' },
};

const nativeDownload = jest.spyOn(File, 'downloadFileAsync');

/** Makes the native download write `content`, and then run `afterWrite` before it resolves. */
function mockDownload(content: string, afterWrite = async () => {}) {
  nativeDownload.mockImplementation(async (_url, destination: File) => {
    destination.write(content);
    await afterWrite();
    return destination;
  });
}

function downloadDocument(bookingDocument = VOUCHER, { signal } = new AbortController()) {
  return documentFiles.downloadFile(bookingDocument, { ...REQUEST, signal });
}

function listFileUris(directory = Paths.document) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}

beforeEach(() => mockDownload(CONTENT));
afterEach(() => documentFiles.deleteAllFiles());

test('a downloaded file is found again', async () => {
  const file = await downloadDocument();

  expect(await documentFiles.findFile(VOUCHER)).toEqual(file);
  expect(await new File(file.uri).text()).toBe(CONTENT);
});

test('the native download receives the headers and the abort signal', async () => {
  const controller = new AbortController();

  await downloadDocument(VOUCHER, controller);

  expect(nativeDownload.mock.calls[0][2]).toMatchObject({
    headers: REQUEST.headers,
    signal: controller.signal,
  });
});

test('a download in progress is not found', async () => {
  mockDownload(CONTENT, () => new Promise(() => {}));

  void downloadDocument();

  expect(await documentFiles.findFile(VOUCHER)).toBeNull();
});

test('an interrupted download leaves no file', async () => {
  mockDownload('%PD', () => Promise.reject(new Error('Connection reset')));

  await expect(downloadDocument()).rejects.toThrow('Connection reset');

  expect(listFileUris()).toEqual([]);
});

test('a response of another size leaves no file', async () => {
  mockDownload('<h1>Airport Wi-Fi</h1>');

  await expect(downloadDocument()).rejects.toThrow('has 22 bytes; expected 8');

  expect(listFileUris()).toEqual([]);
});

test('a download that completes after its abort leaves no file', async () => {
  const controller = new AbortController();
  mockDownload(CONTENT, async () => controller.abort());

  await expect(downloadDocument(VOUCHER, controller)).rejects.toThrow('aborted');

  expect(listFileUris()).toEqual([]);
});

test('deleteFilesExcept keeps only the listed documents', async () => {
  const keptFile = await downloadDocument();
  await downloadDocument({ ...VOUCHER, id: 'document-2' });

  await documentFiles.deleteFilesExcept([VOUCHER.id]);

  expect(listFileUris()).toEqual([keptFile.uri]);
});

test('deleteAllFiles leaves no file', async () => {
  await downloadDocument();

  await documentFiles.deleteAllFiles();

  expect(listFileUris()).toEqual([]);
});

test('a file is shared with its type and name', async () => {
  const file = await downloadDocument();

  await documentFiles.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'Voucher hotel',
  });
});

if (Platform.OS === 'android') {
  test('the viewer intent grants read access to a content URI', async () => {
    const file = await downloadDocument();

    await documentFiles.viewer.openFile(file);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: 'application/pdf',
      flags: 1,
    });
  });
} else {
  test('the web view is allowed to load the local file', async () => {
    const file = await downloadDocument();

    render(<documentFiles.viewer.FileView file={file} onError={jest.fn()} />);

    expect(jest.mocked(WebView).mock.calls[0][0]).toMatchObject({
      source: { uri: file.uri },
      originWhitelist: ['file://*'],
    });
  });
}

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { api } from '@/services/api';
import { downloadFile, pickFile, uploadFile } from '@/services/files';
import { rememberSignIn } from '@/stores/account';
import { LIMITS, SECOND } from '#rules/limits.js';

// As on a phone, React Native's FormData is the global one by the time axios loads.
jest.mock('axios', () => {
  global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});
jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/config/server', () => ({ serverOrigin: () => 'https://class.school.example' }));

const PICKED = { name: '実験 #1 [100%].pdf', size: 5, uri: 'file:///cache/picked.pdf' };

beforeEach(() => {
  jest.clearAllMocks();
  rememberSignIn({ token: 'secret', user: {} });
});
afterEach(() => jest.useRealTimers());

test('the picker takes 25 MB and refuses one byte more', async () => {
  const offer = (size) => getDocumentAsync.mockResolvedValue({ assets: [{ ...PICKED, size }] });
  offer(LIMITS.fileBytes);
  expect((await pickFile()).size).toBe(LIMITS.fileBytes);
  offer(LIMITS.fileBytes + 1);
  await expect(pickFile()).rejects.toThrow('over 25 MB');
});

test('an upload lasts as long as it makes progress, and times out once it stalls', async () => {
  jest.useFakeTimers();
  let request;
  api.defaults.adapter = (config) =>
    new Promise((_, reject) => (request = config).signal.addEventListener('abort', reject));
  const outcome = uploadFile(PICKED).catch((failure) => failure);

  for (const progress of [0.2, 0.4, 0.6]) {
    await jest.advanceTimersByTimeAsync(50 * SECOND);
    request.onUploadProgress({ progress });
  }
  expect([request.timeout, request.signal.aborted]).toEqual([0, false]);
  expect(request.data.getParts()).toMatchObject([
    { fieldName: 'name', string: PICKED.name },
    { fieldName: 'file', uri: PICKED.uri, type: 'application/octet-stream' },
  ]);
  await jest.advanceTimersByTimeAsync(60 * SECOND);
  expect(await outcome).toMatchObject({ code: 'timeout', transient: true });
});

test('a download is fetched with the token and shared under its own name', async () => {
  const fetching = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue();
  await downloadFile('/uploads/1', PICKED.name);
  const [url, file, { headers }] = fetching.mock.calls[0];
  expect(url).toBe('https://class.school.example/uploads/1');
  expect(headers).toEqual({ Authorization: 'Bearer secret' });
  expect(file.name).toBe(PICKED.name);
  expect(file.uri).not.toMatch(/[[\]]/);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.anything());
});

test("a refused download gives the server's reason and shares nothing", async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status 404'));
  const data = { error: { code: 'not_found', message: 'That file was not sent to you.' } };
  api.defaults.adapter = (config) => Promise.reject({ config, response: { status: 404, data } });
  await expect(downloadFile('/uploads/1', 'a.pdf')).rejects.toThrow('not sent to you');
  expect(shareAsync).not.toHaveBeenCalled();
});

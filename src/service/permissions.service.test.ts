import { setImmediate as flushPromises } from 'node:timers/promises';
import { createPermissions } from './permissions.service';

interface Prompt {
  permission: string;
  resolve(results: Record<string, string>): void;
  reject(error: Error): void;
}

const mockPrompts: Prompt[] = [];

jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 35 } }));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { ANDROID: { CAMERA: 'camera', RECORD_AUDIO: 'recordAudio' } },
  // Android reports this both before the first request and after a refusal.
  checkMultiple: async ([permission]: string[]) => ({ [permission]: 'denied' }),
  requestMultiple: ([permission]: string[]) =>
    new Promise((resolve, reject) =>
      mockPrompts.push({ permission, resolve, reject }),
    ),
}));

async function answerPrompt(result: 'granted' | 'denied'): Promise<void> {
  await flushPromises();
  const [{ permission, resolve }] = mockPrompts.splice(0, 1);
  resolve({ [permission]: result });
  await flushPromises();
}

beforeEach(() => {
  mockPrompts.length = 0;
});

it('reports undetermined while the first prompt is open', async () => {
  const permissions = createPermissions();

  permissions.requestPermission('microphone');
  await flushPromises();

  expect(await permissions.checkPermission('microphone')).toBe('undetermined');
});

it('reports denied once the prompt is refused', async () => {
  const permissions = createPermissions();

  permissions.requestPermission('microphone');
  await answerPrompt('denied');

  expect(await permissions.checkPermission('microphone')).toBe('denied');
});

it('opens one prompt at a time', async () => {
  const permissions = createPermissions();

  permissions.requestPermission('camera');
  permissions.requestPermission('microphone');
  await flushPromises();

  expect(mockPrompts).toMatchObject([{ permission: 'camera' }]);
});

it('opens the next prompt after a request that failed', async () => {
  const permissions = createPermissions();
  const cameraRequest = permissions.requestPermission('camera');
  const microphoneRequest = permissions.requestPermission('microphone');
  await flushPromises();

  mockPrompts.shift()?.reject(new Error('No activity'));
  await answerPrompt('granted');

  await expect(cameraRequest).rejects.toThrow('No activity');
  expect(await microphoneRequest).toBe('granted');
});

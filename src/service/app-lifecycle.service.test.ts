import { Platform } from 'react-native';
import { createSignal } from '@/src/libs/events/signal';
import { createAppLifecycle } from './app-lifecycle.service';

const mockAppState = createSignal<[state: string]>();
const mockNativeForeground = createSignal<[isForeground: boolean]>();

jest.mock('react-native', () => ({
  Platform: {},
  AppRegistry: { registerHeadlessTask: jest.fn() },
  AppState: {
    addEventListener: (_type: string, listener: () => void) => ({
      remove: mockAppState.addListener(listener),
    }),
  },
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      observeForeground: (_taskName: string, onChange: () => void) =>
        mockNativeForeground.addListener(onChange),
    }),
  },
}));

function observeLifecycle(platform: 'ios' | 'android') {
  Platform.OS = platform;
  const lifecycle = createAppLifecycle();
  const onForegroundChange = jest.fn();
  const onResume = jest.fn();
  lifecycle.onForegroundChange(onForegroundChange);
  lifecycle.onResume(onResume);
  return { onForegroundChange, onResume };
}

it('reports a resume and no foreground change for a prompt on Android', () => {
  const { onForegroundChange, onResume } = observeLifecycle('android');

  ['background', 'active'].forEach(state => mockAppState.emit(state));

  expect(onForegroundChange).not.toHaveBeenCalled();
  expect(onResume).toHaveBeenCalledTimes(1);
});

it('reports each change of the native state once on Android', () => {
  const { onForegroundChange } = observeLifecycle('android');

  [true, false, false, true].forEach(value => mockNativeForeground.emit(value));

  expect(onForegroundChange.mock.calls).toEqual([[false], [true]]);
});

it('ignores the inactive state on iOS', () => {
  const { onForegroundChange } = observeLifecycle('ios');

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(state =>
    mockAppState.emit(state),
  );

  expect(onForegroundChange.mock.calls).toEqual([[false], [true]]);
});

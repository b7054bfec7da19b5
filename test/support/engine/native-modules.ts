// Import this module, or the harness, before any module that uses Skia or worklets.
import { skiaViewApi } from './skia-runtime';

jest.mock('react-native-skia', () => ({
  ...jest.requireActual('react-native-skia/lib/module/skia/types'),
  Skia: jest.requireActual('./skia-runtime').Skia,
}));
jest.mock('react-native-worklets', () => jest.requireActual('./ui-runtime'));
jest.mock('react-native-reanimated', () => jest.requireActual('./ui-runtime'));

Object.assign(globalThis, { SkiaViewApi: skiaViewApi });

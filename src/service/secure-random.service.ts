import { NitroModules } from 'react-native-nitro-modules';
import type { SecureRandom as NativeSecureRandom } from '@/modules/beamdeck-native/src/specs/SecureRandom.nitro';
import type { SecureRandom } from '@/src/types/stream.type';

export function createSecureRandom(): SecureRandom {
  return NitroModules.createHybridObject<NativeSecureRandom>('SecureRandom');
}

import { NitroModules } from 'react-native-nitro-modules';
import type { NdiSender } from '@/modules/beamdeck-native/src/specs/NdiSender.nitro';
import type { Ndi } from '@/src/types/ndi.type';

export function createNdi(): Ndi {
  const sender = NitroModules.createHybridObject<NdiSender>('NdiSender');
  return {
    isAvailable: sender.isAvailable,
    openSource(name) {
      sender.start(name);
      return {
        sendFrame: ({ data, size, bytesPerRow, format }, fps) =>
          sender.sendFrame(data, {
            ...size,
            bytesPerRow,
            isBgra: format === 'bgra',
            fps,
          }),
        getReceiverCount: () => sender.receiverCount,
        close: () => sender.stop(),
      };
    },
  };
}

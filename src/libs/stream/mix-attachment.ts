import type { Size, Unsubscribe } from '@/src/types/common.type';
import type { Engine } from '@/src/types/engine.type';
import type { CreateFrameSink } from '@/src/types/frame.type';

/**
 * Feeds the mix to a consumer once it has started. The returned function
 * detaches and closes it, also if it is still starting.
 */
export function attachToMix(
  engine: Pick<Engine, 'attachSink'>,
  size: Size,
  pendingConsumer: Promise<{ createSink: CreateFrameSink; close(): void }>,
  onError: (error: Error) => void,
): Unsubscribe {
  let isCancelled = false;
  let release = () => {};

  pendingConsumer.then(
    consumer => {
      if (isCancelled) {
        consumer.close();
        return;
      }
      const detach = engine.attachSink({
        size,
        createSink: consumer.createSink,
      });
      release = () => {
        detach();
        consumer.close();
      };
    },
    error => {
      if (!isCancelled) {
        onError(error);
      }
    },
  );

  return () => {
    if (!isCancelled) {
      isCancelled = true;
      release();
    }
  };
}

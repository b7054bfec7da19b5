import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import type { Microphone, SampleListener } from '@/src/types/sensor.type';

const CAPTURE_OPTIONS = {
  sampleRate: 44_100,
  bufferLength: 1024,
  channelCount: 1,
};

/**
 * Interruptions are not observed: on Android that takes the audio focus and
 * pauses music that plays on the same phone. The caller detects the gap instead.
 */
export function createMicrophone(): Microphone {
  const recorder = new AudioRecorder();
  let lastOperation = Promise.resolve();

  /** Start and stop are asynchronous, and must reach the recorder in order. */
  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(operation)
      .catch(error => console.warn('Microphone operation failed', error));
  }

  async function startRecorder(onSamples: SampleListener): Promise<void> {
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      // Turns off gain control and voice processing, which flatten transients.
      iosMode: 'measurement',
      iosOptions: [
        'mixWithOthers',
        'defaultToSpeaker',
        'allowAirPlay',
        'allowBluetoothA2DP',
      ],
      iosAllowHaptics: true,
    });
    await AudioManager.setAudioSessionActivity(true);
    recorder.onAudioReady(CAPTURE_OPTIONS, ({ buffer, numFrames }) =>
      onSamples(
        buffer.getChannelData(0).subarray(0, numFrames),
        buffer.sampleRate,
      ),
    );
    const result = await recorder.start();
    if (result.status === 'error') {
      throw new Error(`AudioRecorder.start failed: ${result.message}`);
    }
  }

  /** The audio session stays active: deactivating it on iOS pauses every AVPlayer. */
  async function stopRecorder(): Promise<void> {
    recorder.clearOnAudioReady();
    await recorder.stop();
  }

  return {
    startCapture(onSamples) {
      let isActive = true;
      enqueueOperation(() =>
        startRecorder((samples, sampleRate) => {
          if (isActive) {
            onSamples(samples, sampleRate);
          }
        }),
      );
      return () => {
        if (isActive) {
          isActive = false;
          enqueueOperation(stopRecorder);
        }
      };
    },
  };
}

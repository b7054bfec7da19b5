import type { Size, Unsubscribe } from './common.type';
import type { CreateFrameSink } from './frame.type';

/** The `AppRegistry` name of the component that an external display shows. */
export const EXTERNAL_OUTPUT_COMPONENT = 'BeamdeckOutput';

/** The initial props of `EXTERNAL_OUTPUT_COMPONENT`: the window's size in display pixels. */
export interface ExternalOutputProps {
  pixelWidth: number;
  pixelHeight: number;
}

export interface Display {
  /** Changes on reconnection. */
  systemId: string;
  /** Manufacturer and product identifiers, where the platform reports them. */
  productId: string | null;
  name: string | null;
  connection: 'wired' | 'wireless' | 'unknown';
  /** The largest mode, in pixels. */
  nativeSize: Size;
  supports4k: boolean;
}

export interface IdentifiedDisplay extends Display {
  /** Survives reconnection, so it keys the saved mapping. */
  outputId: string;
}

export interface Output {
  listDisplays(): Display[];
  onDisplaysChange(listener: (displays: Display[]) => void): Unsubscribe;
  /** Shows `EXTERNAL_OUTPUT_COMPONENT` full screen on this display and on no other. Idempotent. */
  showOutput(systemId: string): void;
  hideOutput(): void;
}

export interface EncoderFormat {
  size: Size;
  fps: number;
  bitsPerSecond: number;
}

export interface FileEncoding {
  /** Timestamps come from `MixFrame.timeMs`. A frame is dropped while the encoder is busy. */
  createSink: CreateFrameSink;
  /** Finalizes the file. The sink ignores later frames. */
  finishEncoding(): Promise<void>;
}

export interface FileEncoder {
  /** Writes a fragmented H.264 MP4 to `fileUri`, whose directory must exist. */
  startEncoding(
    fileUri: string,
    format: EncoderFormat,
    onError: (error: Error) => void,
  ): Promise<FileEncoding>;
}

export type ThermalState = 'nominal' | 'fair' | 'serious' | 'critical';

export interface ThermalMonitor {
  getThermalState(): ThermalState;
  onThermalStateChange(listener: (state: ThermalState) => void): Unsubscribe;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): void;
}

export interface OutputServices {
  fileEncoder: FileEncoder;
  keepAwake: KeepAwake;
  output: Output;
  thermalMonitor: ThermalMonitor;
}

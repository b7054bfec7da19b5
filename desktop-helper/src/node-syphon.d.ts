/** The part of node-syphon in use, so that the root type check needs no macOS package. */
declare module 'node-syphon' {
  export class SyphonOpenGLServer {
    constructor(name: string);
    publishImageData(
      data: Uint8ClampedArray,
      imageRegion: { x: number; y: number; width: number; height: number },
      textureDimension: { width: number; height: number },
      flipped: boolean,
    ): void;
    dispose(): void;
  }
}

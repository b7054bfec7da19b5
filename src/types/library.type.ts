import type { ComponentType } from 'react';
import type { AssetKind } from './asset.type';
import type { Unsubscribe } from './common.type';

export interface PhotoItem {
  /** A photo library URI. It identifies the item across launches. */
  uri: string;
  kind: AssetKind;
  fileName: string | null;
  durationSec: number | null;
  width: number;
  height: number;
}

export interface PhotoPage {
  items: PhotoItem[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export interface PhotoLibrary {
  /** Newest first. Consecutive pages can overlap when the library changes between the calls. */
  listPhotos(cursor: string | null, pageSize: number): Promise<PhotoPage>;
  /** Called when the library, or the part of it that the app may read, may have changed. */
  onLibraryChange(listener: () => void): Unsubscribe;
  /** Under limited access, lets the user change which items the app may read. */
  selectAccessiblePhotos(): Promise<void>;
  /** Adds a copy of the file to the photo library. */
  saveVideo(fileUri: string): Promise<void>;
}

export interface PickedDocument {
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves with an empty list when the user cancels. */
  pickDocuments(selection: 'single' | 'multiple'): Promise<PickedDocument[]>;
  /** `path` is relative to app storage, and its directory exists. */
  copyDocument(document: PickedDocument, path: string): Promise<void>;
}

export interface ClipPlayerProps {
  /** A file URI or a photo library URI. */
  uri: string;
  /** Shows the platform's playback controls. Without them, the clip loops. */
  hasControls?: boolean;
  onError?: () => void;
}

export interface LibraryServices {
  photoLibrary: PhotoLibrary;
  documentPicker: DocumentPicker;
  /** Plays one video silently, fitted into its parent. */
  ClipPlayer: ComponentType<ClipPlayerProps>;
}

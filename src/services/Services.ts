import type { RecordStore } from './RecordStore';

export interface PickedFile {
  readonly name: string;
  /** Null when the platform does not report it. */
  readonly byteCount: number | null;
  /** Rejects when the file cannot be read. */
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Resolves to an empty list when the user cancels the picker. */
  pickFiles(): Promise<PickedFile[]>;
  /** Opens the share sheet. It also resolves when the user cancels, so it proves no export. */
  shareSgfFile(fileName: string, text: string): Promise<void>;
}

export interface ClipboardService {
  /** Rejects when the clipboard was not set. */
  copyText(text: string): Promise<void>;
}

/** Best effort: no method throws. */
export interface HapticsService {
  playImpact(): void;
  playError(): void;
}

/** Best effort: no method throws. */
export interface KeepAwakeService {
  acquireLock(): void;
  releaseLock(): void;
}

/** Everything that touches the device. The entry point passes an implementation to `App`. */
export interface Services {
  readonly recordStore: RecordStore;
  readonly files: FileService;
  readonly clipboard: ClipboardService;
  readonly haptics: HapticsService;
  readonly keepAwake: KeepAwakeService;
  /** Returns a random UUID. */
  createId(): string;
  hideSplashScreen(): void;
}

import { Buffer } from 'node:buffer';

/** Returns a `PickedFile` that holds `text` in UTF-8. Its `readBytes` is a `jest.fn()`. */
export function createFakeFile(name, text) {
  const bytes = new Uint8Array(Buffer.from(text));
  return { name, byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}

/** Returns a `PickedFile` of unknown size whose `readBytes` rejects. */
export function createUnreadableFile(name) {
  const error = new Error(`Injected read failure of name="${name}"`);
  return { name, byteCount: null, readBytes: jest.fn().mockRejectedValue(error) };
}

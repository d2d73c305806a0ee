import { importSgf } from '../../src/sgf/importSgf';

/** Imports `text` encoded as UTF-8. */
export function importText(text, fileName = 'game.sgf') {
  return importSgf(new TextEncoder().encode(text), fileName);
}

/** Imports a string in which each character is one byte. */
export function importByteString(byteString) {
  return importSgf(new Uint8Array(Buffer.from(byteString, 'latin1')), 'game.sgf');
}

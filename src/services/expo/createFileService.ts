import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { uuid } from 'expo-modules-core';
import { shareAsync } from 'expo-sharing';

import type { FileService, PickedFile } from '../Services';
import { skipConcurrentCalls } from './skipConcurrentCalls';

const SGF_MIME_TYPE = 'application/x-go-sgf';

/** The native picker and share sheet reject a call while they are open, as after a double tap. */
export function createFileService(): FileService {
  return {
    pickFiles: skipConcurrentCalls(pickFiles, []),
    shareSgfFile: skipConcurrentCalls(shareSgfFile, undefined),
  };
}

async function pickFiles(): Promise<PickedFile[]> {
  const result = await getDocumentAsync({
    // SGF has no system-wide MIME type, so a narrower filter can disable .sgf files.
    type: '*/*',
    multiple: true,
    // Copying would put files of any size in the cache, and reject the whole selection when one
    // file is unreadable. `File` reads Android's content URIs and iOS's temporary files directly.
    copyToCacheDirectory: false,
  });
  return result.canceled ? [] : result.assets.map(createPickedFile);
}

function createPickedFile({ name, size, uri }: DocumentPickerAsset): PickedFile {
  return { name, byteCount: size ?? null, readBytes: async () => new File(uri).bytes() };
}

async function shareSgfFile(fileName: string, text: string): Promise<void> {
  if (/[/\\]/.test(fileName)) throw new Error(`fileName="${fileName}" contains a path separator`);

  // The receiving app can read the file after the share sheet closes, so no path is reused.
  const exportDirectory = new Directory(Paths.cache, 'exports', uuid.v4());
  exportDirectory.create({ intermediates: true });
  // `new File()` would leave square brackets unescaped, which Android's URI parser rejects.
  const file = exportDirectory.createFile(fileName, SGF_MIME_TYPE);
  file.write(text);
  await shareAsync(file.uri, { mimeType: SGF_MIME_TYPE });
}

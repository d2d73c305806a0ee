import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile, Services } from '../../src/services/Services';

async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ name, size, uri }) => ({
    name,
    byteCount: size ?? null,
    readBytes: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  }));
}

async function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/x-go-sgf' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stand-ins for the services whose Expo modules do not work in a browser. */
export const BROWSER_SERVICES: Pick<Services, 'files' | 'keepAwake'> = {
  files: { pickFiles, shareSgfFile: downloadFile },
  keepAwake: { acquireLock() {}, releaseLock() {} },
};

import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createFileService } from '../../../src/services/expo/createFileService';
import { File, fileContents } from '../../fakes/fakeExpoFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../fakes/fakeExpoFileSystem'));
jest.mock('expo-modules-core', () => ({ uuid: { v4: () => crypto.randomUUID() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ASSET = { name: 'game.sgf', size: 3, uri: 'content://documents/1', lastModified: 0 };

function mockSelection(...assets) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
}

function getSharedTexts() {
  return shareAsync.mock.calls.map(([uri]) => fileContents.get(uri));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  fileContents.clear();
});

describe('pickFiles', () => {
  it('requests several files of any type without cached copies', async () => {
    mockSelection(ASSET);

    await createFileService().pickFiles();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  it('resolves to an empty list when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createFileService().pickFiles()).toEqual([]);
  });

  it('returns every selected file under its display name', async () => {
    mockSelection(ASSET, { ...ASSET, name: '棋譜 [2].sgf' });

    const files = await createFileService().pickFiles();

    expect(files.map((file) => file.name)).toEqual(['game.sgf', '棋譜 [2].sgf']);
  });

  it.each([
    [2048, 2048],
    [0, 0],
    [null, null],
    [undefined, null],
  ])('maps size=%p to byteCount=%p', async (size, expectedByteCount) => {
    mockSelection({ ...ASSET, size });

    const [file] = await createFileService().pickFiles();

    expect(file.byteCount).toBe(expectedByteCount);
  });

  it('resolves a concurrent call to an empty list', async () => {
    mockSelection(ASSET);
    const service = createFileService();

    const selections = await Promise.all([service.pickFiles(), service.pickFiles()]);

    expect(selections).toMatchObject([[{ name: 'game.sgf' }], []]);
  });

  it('opens the picker again after a rejection', async () => {
    mockSelection(ASSET);
    getDocumentAsync.mockRejectedValueOnce(new Error('Picker failed'));
    const service = createFileService();
    await expect(service.pickFiles()).rejects.toThrow('Picker failed');

    expect(await service.pickFiles()).toHaveLength(1);
  });
});

describe('readBytes', () => {
  it('reads the file at the URI of the asset', async () => {
    fileContents.set('content://documents/1', '(;)');
    mockSelection(ASSET);
    const [file] = await createFileService().pickFiles();

    expect([...(await file.readBytes())]).toEqual([0x28, 0x3b, 0x29]);
  });

  it('rejects for an unreadable file', async () => {
    mockSelection(ASSET);
    const [file] = await createFileService().pickFiles();

    await expect(file.readBytes()).rejects.toThrow('not readable');
  });
});

describe('shareSgfFile', () => {
  it('shares a cache file named fileName with the SGF MIME type', async () => {
    await createFileService().shareSgfFile('game.sgf', '(;)');

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching('^file:///cache/exports/[0-9a-f-]+/game.sgf$'),
      { mimeType: 'application/x-go-sgf' },
    );
  });

  it('does not overwrite an earlier export with the same fileName', async () => {
    const service = createFileService();
    await service.shareSgfFile('game.sgf', '(;B[dd])');

    await service.shareSgfFile('game.sgf', '(;B[pp])');

    expect(getSharedTexts()).toEqual(['(;B[dd])', '(;B[pp])']);
  });

  it.each(['../game.sgf', 'club\\game.sgf'])('rejects the path fileName=%s', async (fileName) => {
    await expect(createFileService().shareSgfFile(fileName, '(;)')).rejects.toThrow(
      'contains a path separator',
    );
  });

  it('opens one share sheet for concurrent calls', async () => {
    const service = createFileService();

    await Promise.all([service.shareSgfFile('a.sgf', '(;)'), service.shareSgfFile('a.sgf', '(;)')]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('shares nothing when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('Disk full');
    });

    await expect(createFileService().shareSgfFile('game.sgf', '(;)')).rejects.toThrow('Disk full');

    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet fails', async () => {
    shareAsync.mockRejectedValue(new Error('Share failed'));

    await expect(createFileService().shareSgfFile('a.sgf', '(;)')).rejects.toThrow('Share failed');
  });
});

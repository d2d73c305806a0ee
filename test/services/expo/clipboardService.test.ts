import { setStringAsync } from 'expo-clipboard';

import { clipboardService } from '../../../src/services/expo/clipboardService';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('copyText', () => {
  it('sets the clipboard to the text', async () => {
    setStringAsync.mockResolvedValue(true);

    await clipboardService.copyText('(;GN[囲碁])');

    expect(setStringAsync).toHaveBeenLastCalledWith('(;GN[囲碁])');
  });

  it('rejects when setStringAsync resolves to false', async () => {
    setStringAsync.mockResolvedValue(false);

    await expect(clipboardService.copyText('(;)')).rejects.toThrow('setStringAsync returned false');
  });

  it('rejects when setStringAsync rejects', async () => {
    setStringAsync.mockRejectedValue(new Error('Clipboard unavailable'));

    await expect(clipboardService.copyText('(;)')).rejects.toThrow('Clipboard unavailable');
  });
});

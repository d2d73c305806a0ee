import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '../Services';

export const clipboardService: ClipboardService = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error(`setStringAsync returned false for text.length=${text.length}`);
  },
};

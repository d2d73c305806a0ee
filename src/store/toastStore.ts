import { createStore, type StoreApi } from 'zustand';

interface ToastMessage {
  readonly text: string;
  readonly isError: boolean;
}

export interface ToastActions {
  showSuccess(text: string): void;
  showError(text: string): void;
}

export interface ToastStore extends ToastActions {
  readonly message: ToastMessage | null;
  hideToast(): void;
}

export function createToastStore(): StoreApi<ToastStore> {
  return createStore<ToastStore>()((set) => ({
    message: null,
    showSuccess: (text) => set({ message: { text, isError: false } }),
    showError: (text) => set({ message: { text, isError: true } }),
    hideToast: () => set({ message: null }),
  }));
}

import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Services } from '../services/Services';
import { createEditorStore, type EditorStore } from './editor/editorStore';
import { createImportStore, type ImportStore } from './storage/importStore';
import { createRecordListStore, type RecordListStore } from './storage/recordListStore';
import { createToastStore, type ToastActions, type ToastStore } from './toastStore';

interface Stores {
  readonly services: Services;
  readonly editor: StoreApi<EditorStore>;
  readonly recordList: StoreApi<RecordListStore>;
  readonly fileImport: StoreApi<ImportStore>;
  readonly toast: StoreApi<ToastStore>;
}

function createStores(services: Services): Stores {
  const toast = createToastStore();
  const editor = createEditorStore(services);
  const recordList = createRecordListStore(services.recordStore, (recordId) =>
    editor.getState().dispatch({ type: 'detachRecord', recordId }),
  );
  const fileImport = createImportStore(services, toast.getState(), () => {
    recordList.getState().resetList();
    void recordList.getState().loadRecords();
  });
  return { services, editor, recordList, fileImport, toast };
}

const StoreContext = createContext<Stores | null>(null);

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

export function StoreProvider({ services, children }: StoreProviderProps): ReactElement {
  const [stores] = useState(() => createStores(services));
  return <StoreContext value={stores}>{children}</StoreContext>;
}

function useStores(): Stores {
  const stores = useContext(StoreContext);
  if (stores === null) throw new Error('useStores was called outside StoreProvider');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}

export function useEditorStore<Value>(selector: (state: EditorStore) => Value): Value {
  return useStore(useStores().editor, selector);
}

export function useEditorDispatch(): EditorStore['dispatch'] {
  return useStores().editor.getState().dispatch;
}

export function useRecordListStore<Value>(selector: (state: RecordListStore) => Value): Value {
  return useStore(useStores().recordList, selector);
}

export function useImportStore<Value>(selector: (state: ImportStore) => Value): Value {
  return useStore(useStores().fileImport, selector);
}

export function useToastStore<Value>(selector: (state: ToastStore) => Value): Value {
  return useStore(useStores().toast, selector);
}

export function useToast(): ToastActions {
  return useStores().toast.getInitialState();
}

import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { GameRecord } from '../../go/record';
import { useEditorDispatch, useServices, useToast } from '../StoreProvider';
import { createReplayStore, type ReplayStore } from './replayStore';

const ReplayStoreContext = createContext<StoreApi<ReplayStore> | null>(null);

interface ReplayStoreProviderProps {
  /** Read once; change the `key` to replay another record. */
  record: GameRecord;
  children: ReactNode;
}

export function ReplayStoreProvider({ record, children }: ReplayStoreProviderProps): ReactElement {
  const dependencies = {
    services: useServices(),
    toast: useToast(),
    dispatchToEditor: useEditorDispatch(),
  };
  const [store] = useState(() => createReplayStore(record, dependencies));
  return <ReplayStoreContext value={store}>{children}</ReplayStoreContext>;
}

export function useReplayStore<Value>(selector: (state: ReplayStore) => Value): Value {
  const store = useContext(ReplayStoreContext);
  if (store === null) throw new Error('useReplayStore was called outside ReplayStoreProvider');
  return useStore(store, selector);
}

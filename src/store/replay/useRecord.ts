import { useEffect, useState } from 'react';

import type { GameRecord } from '../../go/record';
import type { RecordStore } from '../../services/RecordStore';
import { useServices } from '../StoreProvider';

type RecordState =
  | { readonly status: 'loading' | 'missing' | 'failed' }
  | { readonly status: 'ready'; readonly record: GameRecord };

async function readRecord(recordStore: RecordStore, recordId: string): Promise<RecordState> {
  try {
    const record = await recordStore.getRecord(recordId);
    return record === null ? { status: 'missing' } : { status: 'ready', record };
  } catch {
    return { status: 'failed' };
  }
}

/** Loads a record. When `recordId` changes, the previous state stays until the read settles. */
export function useRecord(recordId: string): { state: RecordState; retryLoad: () => void } {
  const { recordStore } = useServices();
  const [state, setState] = useState<RecordState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void readRecord(recordStore, recordId).then((nextState) => {
      if (isCurrent) setState(nextState);
    });
    return () => {
      isCurrent = false;
    };
  }, [recordStore, recordId, retryCount]);

  return { state, retryLoad: () => setRetryCount(retryCount + 1) };
}

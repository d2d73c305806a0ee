import { useState, type ReactElement } from 'react';

import { KomiSelect } from '../../components/KomiSelect';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import type { Komi, RecordDetails } from '../../go/record';
import { adjustResultForKomi } from '../../go/result';

type KomiAndResult = Pick<RecordDetails, 'komi' | 'result'>;

interface RecordKomiSelectProps extends KomiAndResult {
  onChange: (edits: KomiAndResult) => void;
}

/** The komi choice of a stored record. It asks whether to adjust a half-point result. */
export function RecordKomiSelect({ komi, result, onChange }: RecordKomiSelectProps): ReactElement {
  const [adjustment, setAdjustment] = useState<KomiAndResult | null>(null);

  function handleKomiChange(nextKomi: Komi): void {
    const adjustedResult = adjustResultForKomi(result, nextKomi - komi);
    if (adjustedResult === null) onChange({ komi: nextKomi, result });
    else setAdjustment({ komi: nextKomi, result: adjustedResult });
  }

  function applyKomiChange(shouldAdjust: boolean): void {
    if (adjustment !== null) onChange(shouldAdjust ? adjustment : { ...adjustment, result });
    setAdjustment(null);
  }

  return (
    <>
      <KomiSelect komi={adjustment?.komi ?? komi} onChange={handleKomiChange} />
      <ConfirmDialog
        isOpen={adjustment !== null}
        title="Adjust the result?"
        message={`With komi ${adjustment?.komi} instead of ${komi}, ${result} becomes ${adjustment?.result}.`}
        cancelLabel="Keep result"
        confirmLabel="Adjust result"
        onConfirm={() => applyKomiChange(true)}
        onCancel={() => applyKomiChange(false)}
        onDismiss={() => setAdjustment(null)}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { KomiSelect } from '../../components/KomiSelect';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { EditorDraft } from '../../store/editor/draft';
import { canEditFinalPosition, isResigned } from '../../store/editor/game';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';

function getMatchStateLabel({ game, mode }: EditorDraft): string | undefined {
  if (mode.kind === 'placement') return undefined;
  if (mode.kind === 'scoring') return 'Scoring';
  return isResigned(game) ? 'Ended' : 'In game';
}

export function ModeBar(): ReactElement {
  const dispatch = useEditorDispatch();
  const modeKind = useEditorStore((state) => state.draft.mode.kind);
  const matchStateLabel = useEditorStore((state) => getMatchStateLabel(state.draft));
  const isEditable = useEditorStore((state) => canEditFinalPosition(state.draft.game));
  const isReadOnly = useEditorStore((state) => isResigned(state.draft.game));
  const komi = useEditorStore((state) => state.draft.game.komi);

  return (
    <Row>
      <SegmentedControl
        label="Mode"
        segments={[
          {
            value: 'placement',
            label: 'Placement',
            isDisabled: !isEditable || modeKind === 'scoring',
          },
          { value: 'match', label: 'Match', detail: matchStateLabel },
        ]}
        selectedValue={modeKind === 'placement' ? 'placement' : 'match'}
        onChange={(value) =>
          dispatch({ type: value === 'placement' ? 'startPlacement' : 'endPlacement' })
        }
      />
      <KomiSelect
        komi={komi}
        isDisabled={isReadOnly}
        onChange={(value) => dispatch({ type: 'setKomi', komi: value })}
      />
    </Row>
  );
}

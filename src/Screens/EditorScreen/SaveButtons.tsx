import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FILL, Row } from '../../components/Row';
import type { EditorDraft } from '../../store/editor/draft';
import { findOverwriteLoss, type SaveTarget } from '../../store/editor/savedGame';
import { formatOverwriteEffect } from '../../store/messages/recordMessages';

interface SaveButtonsProps {
  draft: EditorDraft;
  onSave: (target: SaveTarget) => void;
}

export function SaveButtons({ draft, onSave }: SaveButtonsProps): ReactElement {
  if (draft.sourceRecord === null) {
    return <Button label="Save" variant="primary" onPress={() => onSave('new')} />;
  }

  const losesStoredData = findOverwriteLoss(draft) !== null;
  return (
    <>
      <Row>
        <Button
          label="Save as new"
          variant={losesStoredData ? 'primary' : 'secondary'}
          onPress={() => onSave('new')}
          style={FILL}
        />
        <Button
          label="Overwrite"
          variant={losesStoredData ? 'accentSecondary' : 'primary'}
          onPress={() => onSave('overwrite')}
          style={FILL}
        />
      </Row>
      <AppText
        variant="caption"
        color={losesStoredData ? 'accent' : 'textMuted'}
        style={styles.effect}
      >
        {formatOverwriteEffect(draft)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ effect: { textAlign: 'center' } });

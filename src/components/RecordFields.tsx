import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../go/record';
import { TextField } from './TextField';

export type RecordFieldName = 'name' | 'notes';

interface RecordFieldsProps {
  name: string;
  notes: string;
  nameError?: string;
  /** Selects the name on focus, so that typing replaces it. */
  isNameSuggested?: boolean;
  isInSheet?: boolean;
  /** Called with null on blur. */
  onFocusChange?: (field: RecordFieldName | null) => void;
  onChange: (edits: { name: string } | { notes: string }) => void;
}

/** The name and notes of a record, with their limits. */
export function RecordFields({
  name,
  notes,
  nameError,
  isNameSuggested,
  onChange,
  isInSheet,
  onFocusChange,
}: RecordFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Name"
        value={name}
        maxLength={MAX_NAME_LENGTH}
        error={nameError}
        selectTextOnFocus={isNameSuggested}
        returnKeyType="done"
        onChangeText={(text) => onChange({ name: text })}
        onFocusChange={(isFocused) => onFocusChange?.(isFocused ? 'name' : null)}
        isInSheet={isInSheet}
      />
      <TextField
        label="Notes"
        value={notes}
        maxLength={MAX_NOTES_LENGTH}
        placeholder="Players, event, moves to review"
        multiline
        onChangeText={(text) => onChange({ notes: text })}
        onFocusChange={(isFocused) => onFocusChange?.(isFocused ? 'notes' : null)}
        isInSheet={isInSheet}
      />
    </>
  );
}

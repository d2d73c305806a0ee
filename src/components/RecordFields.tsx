import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../go/record';
import { TextField, type TextFieldProps } from './TextField';

interface RecordFieldsProps extends Pick<TextFieldProps, 'isInSheet' | 'onBlur'> {
  name: string;
  notes: string;
  nameError?: string;
  /** Selects the name on focus, so that typing replaces it. */
  isNameSuggested?: boolean;
  onChange: (edits: { name: string } | { notes: string }) => void;
}

/** The name and notes of a record, with their limits. */
export function RecordFields({
  name,
  notes,
  nameError,
  isNameSuggested,
  onChange,
  ...fieldProps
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
        {...fieldProps}
      />
      <TextField
        label="Notes"
        value={notes}
        maxLength={MAX_NOTES_LENGTH}
        placeholder="Players, event, moves to review"
        multiline
        onChangeText={(text) => onChange({ notes: text })}
        {...fieldProps}
      />
    </>
  );
}

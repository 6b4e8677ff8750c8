import type { SearchCriteria } from '../../../api/generated';

/** The props of a control that edits part of `criteria`. `onChange` gets the changed fields only. */
export type CriteriaEditorProps = {
  criteria: SearchCriteria;
  onChange: (changes: SearchCriteria) => void;
};

/** The props of a sheet that edits one `Value`. It calls `onClose` after `onApply`. */
export type EditorSheetProps<Value> = {
  isOpen: boolean;
  onClose: () => void;
  onApply: (value: Value) => void;
};

export function applyAndClose<Value>(sheet: EditorSheetProps<Value>, value: Value): void {
  sheet.onApply(value);
  sheet.onClose();
}

import { parseNumber } from '../core/numberInput';
import type { EditGroup } from './editGroup';
import { useDraft } from './useDraft';
import { ValueInput, type ValueInputProps } from './ValueInput';

interface NumberFieldProps extends Pick<
  ValueInputProps,
  'label' | 'variant' | 'align' | 'isInvalid' | 'isSigned'
> {
  /** The formatted value. It returns when the edit ends, so text that is not a number reverts. */
  text: string;
  /** Receives any typed number; the caller checks its range. */
  onCommit(value: number, group: EditGroup): void;
}

export function NumberField({
  text,
  onCommit,
  ...inputProps
}: NumberFieldProps) {
  const draft = useDraft(text, (typedText, group) => {
    const value = parseNumber(typedText);
    if (value !== null) {
      onCommit(value, group);
    }
  });
  return (
    <ValueInput
      {...inputProps}
      value={draft.text}
      onChangeText={draft.change}
      onSubmitEditing={draft.finish}
      onBlur={draft.finish}
    />
  );
}

import { useField } from 'react-final-form';
import type { DiaryFieldName } from '../../../types/diary';
import { FIELD_TEXTS } from '../fieldTexts';

const FIELD_CONFIG = {
  subscription: { value: true, error: true, submitFailed: true },
  allowNull: true,
  // The default parser removes an emptied field from the form values.
  parse: (text: string) => text,
};

/** Returns the `TextField` props of the field `name`. A null value is shown as `fallbackText`. */
export function useDiaryField(name: DiaryFieldName, fallbackText = '') {
  const { input, meta } = useField<string | null>(name, FIELD_CONFIG);
  const value = input.value ?? fallbackText;
  // An empty field may just not be filled in yet, so its error waits for Save.
  const error: string | undefined = meta.submitFailed || value.trim() ? meta.error : undefined;

  return {
    ...FIELD_TEXTS[name],
    testID: `diary-${name}`,
    value,
    error,
    onChangeText: (text: string) => input.onChange(text),
  };
}

import { SystemPicker } from '../../platform/SystemPicker';
import { Field } from './Field';

export function PickerField({ hint, error, ...picker }) {
  return (
    <Field label={picker.label} hint={hint} error={error}>
      <SystemPicker {...picker} />
    </Field>
  );
}

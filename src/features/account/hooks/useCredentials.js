import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSWORD_MAX, PASSWORD_MIN } from '#rules/credentials.js';
import { useValidation } from '@/shared/hooks';

/** Text fields checked by the server's own schemas. `field(name)` gives one its props. */
export function useCredentials(schemas, initial) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ ...initial });

  const { errors, validate } = useValidation(() => {
    const result = { value: {}, errors: {} };
    for (const [name, schema] of Object.entries(schemas)) {
      const { data, error } = schema.safeParse(typed[name] ?? '');
      result.value[name] = data;
      result.errors[name] =
        error && t(`fields.${error.issues[0].message}`, { min: PASSWORD_MIN, max: PASSWORD_MAX });
    }
    return result;
  });

  const field = (name) => ({
    value: typed[name] ?? '',
    error: errors[name],
    onChangeText: (text) => setTyped((current) => ({ ...current, [name]: text })),
  });
  return { field, validate };
}

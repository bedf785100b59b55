import { useState } from 'react';

export const hasErrors = (errors) => Object.values(errors).flat().some(Boolean);

/**
 * `read` returns a form's `{value, errors}`. Errors show from the first failed `validate()`, and then
 * follow the typing. `validate` returns the value, or null; given field names, it minds only those.
 */
export function useValidation(read) {
  const [hasFailed, setFailed] = useState(false);

  function validate(names) {
    const { value, errors } = read();
    const fails = hasErrors(names?.map((name) => errors[name]) ?? errors);
    setFailed(fails);
    return fails ? null : value;
  }

  return { errors: hasFailed ? read().errors : {}, validate };
}

import { Refusal, validate, type FieldErrors, type Schema } from '@hand-me-down/contract';
import { useRef, useState } from 'react';
import { failureMessage } from './api';

interface FormOptions<Values, Valid> {
  /** An endpoint's `body`, so that the form and the server agree. */
  schema: Schema<Valid>;
  initial: Values;
  onSubmit: (valid: Valid) => Promise<unknown>;
  explain?: (failure: unknown) => string;
}

interface Focusable {
  focus: () => void;
}

export interface Form<Values> {
  values: Values;
  errors: FieldErrors;
  /** A failure that belongs to no one field. */
  failure: string | null;
  submitting: boolean;
  /** Props for a text field. */
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => {
    value: Values[Name];
    onChangeText: (value: Values[Name]) => void;
    error?: string;
    ref: (input: Focusable | null) => void;
  };
  focus: (name: keyof Values & string) => void;
  submit: () => void;
}

export function useForm<Values extends object, Valid>({
  schema,
  initial,
  onSubmit,
  explain = failureMessage,
}: FormOptions<Values, Valid>): Form<Values> {
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [submitting, setSubmitting] = useState(false);
  // State lags a render behind, which would let a double tap through.
  const busy = useRef(false);
  const inputs = useRef(new Map<string, Focusable | null>());

  /** The first faulty field may be out of sight, or under the keyboard, until it takes the focus. */
  function showErrors(fields: FieldErrors): void {
    setErrors(fields);
    [...inputs.current].find(([name]) => fields[name])?.[1]?.focus();
  }

  async function submit(): Promise<void> {
    if (busy.current) return;
    const checked = validate(schema, values);
    showErrors(checked.ok ? {} : checked.fields);
    setFailure(null);
    if (!checked.ok) return;

    busy.current = true;
    setSubmitting(true);
    try {
      await onSubmit(checked.value);
    } catch (thrown) {
      const fields = (thrown instanceof Refusal && thrown.fields) || {};
      showErrors(fields);
      if (!Object.keys(fields).some((name) => name in values)) setFailure(explain(thrown));
    }
    busy.current = false;
    setSubmitting(false);
  }

  return {
    values,
    errors,
    failure,
    submitting,
    field: (name) => ({
      value: values[name],
      error: errors[name],
      ref: (input) => void inputs.current.set(name, input),
      onChangeText: (value) => {
        setValues((current) => ({ ...current, [name]: value }));
        setErrors((current) => ({ ...current, [name]: undefined }));
      },
    }),
    focus: (name) => inputs.current.get(name)?.focus(),
    submit: () => void submit(),
  };
}

import { useFormik, yupToFormErrors } from 'formik';
import { useAction } from './useAction.js';

function check(schema, values, context) {
  try {
    const options = { abortEarly: false, stripUnknown: true, context: context?.() };
    return { clean: schema.validateSync(values, options), errors: {} };
  } catch (error) {
    if (error.name !== 'ValidationError') throw error;
    return { errors: yupToFormErrors(error) };
  }
}

/**
 * A Formik form on a domain schema. `onSubmit` gets the cleaned values, and a Refusal that it throws
 * shows under its field or, having none, as `failure`.
 */
export function useForm({ initialValues, schema, context, onSubmit }) {
  const { run, busy, refusal, clearRefusal } = useAction();
  // Validated here, at once: Formik's own pass is asynchronous and hands on the raw values.
  const formik = useFormik({ initialValues, validateOnChange: false, validateOnBlur: false });
  const { values, dirty } = formik;

  const isUnderField = refusal?.field in values;
  const errors = { ...formik.errors, ...(isUnderField && { [refusal.field]: refusal.message }) };
  const hasErrors = Object.keys(errors).length > 0;

  function change(changes) {
    for (const [name, value] of Object.entries(changes)) formik.setFieldValue(name, value);
    if (hasErrors) formik.setErrors(check(schema, { ...values, ...changes }, context).errors);
    clearRefusal();
  }

  const submit = (overrides) =>
    run(async () => {
      const { clean, errors: found } = check(schema, { ...values, ...overrides }, context);
      formik.setErrors(found);
      if (clean) await onSubmit(clean);
    });

  return {
    values,
    dirty,
    busy,
    hasErrors,
    failure: isUnderField ? null : refusal?.message,
    change,
    submit,
    run,
    reset: (next) => formik.resetForm({ values: next }),
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => change({ [name]: value }),
    }),
  };
}

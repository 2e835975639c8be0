import { Formik, getIn, useFormikContext } from 'formik';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

/**
 * A Formik form checked by one of the schemas in rules/. `onSubmit` gets cleaned values. If it
 * rejects, the message shows beside the field that the server named, or above the SubmitButton.
 */
export function Form({ schema, onSubmit, ...props }) {
  async function submit(values, form) {
    form.setStatus(undefined);
    try {
      await onSubmit(schema.cast(values, { assert: false }), form);
    } catch (error) {
      const besideField = error.field && getIn(values, error.field) !== undefined;
      if (besideField) form.setFieldError(error.field, error.message);
      else form.setStatus(error);
    }
  }
  return <Formik validationSchema={schema} onSubmit={submit} {...props} />;
}

export function SubmitButton(props) {
  const { status: failure, isSubmitting, submitForm } = useFormikContext();
  const retry = { label: 'Retry', onPress: submitForm };
  return (
    <>
      {failure && (
        <Notice tone="danger" message={failure.message} action={failure.transient && retry} />
      )}
      <Button busy={isSubmitting} onPress={submitForm} {...props} />
    </>
  );
}

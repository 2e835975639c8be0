import { Form, SubmitButton } from '@/components/Form';
import { Sheet } from '@/components/Sheet';

/** A Sheet holding one Form, which closes once `onSubmit` succeeds. `footer` follows the button. */
export function FormSheet({ title, submitLabel, onSubmit, onClose, footer, children, ...form }) {
  async function submit(values) {
    await onSubmit(values);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Form onSubmit={submit} {...form}>
        <>
          {children}
          <SubmitButton label={submitLabel} />
          {footer}
        </>
      </Form>
    </Sheet>
  );
}

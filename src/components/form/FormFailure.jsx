import Notice from '../Notice.jsx';

/** Stands by the pinned button, since the field with the message may be scrolled out of sight. */
export default function FormFailure({ form }) {
  return <Notice text={form.failure ?? (form.hasErrors && 'Check the field marked in red')} />;
}

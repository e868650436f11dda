import { useAction } from '../hooks/useAction.js';
import { usePrompts } from '../hooks/usePrompts.js';
import Button from './Button.jsx';
import Notice from './Notice.jsx';

/** A button for one action outside a form. It asks its `question` first, and says why it failed. */
export default function ActionButton({ action, question, ...props }) {
  const { confirm } = usePrompts();
  const { run, busy, refusal } = useAction();

  async function onPress() {
    if (!busy && (!question || (await confirm(question)))) run(action);
  }

  return (
    <>
      <Notice text={refusal?.message} />
      <Button kind="plain" size="small" busy={busy} onPress={onPress} {...props} />
    </>
  );
}

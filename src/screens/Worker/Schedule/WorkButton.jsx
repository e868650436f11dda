import Button from '../../../components/Button.jsx';
import Notice from '../../../components/Notice.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { useEntryWork } from '../../../hooks/worker/useEntryWork.js';

export default function WorkButton({ entry }) {
  const work = useEntryWork(entry);
  const { run, refusal } = useAction();
  if (!work) return null;
  const look = work.finished ? { kind: 'plain', size: 'small' } : { icon: 'play' };
  return (
    <>
      <Notice text={refusal?.message} />
      <Button title={work.label} onPress={() => run(work.open)} {...look} />
    </>
  );
}

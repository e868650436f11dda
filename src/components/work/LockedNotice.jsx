import { LOCKED_MESSAGE } from '../../../functions/domain/records.js';
import Notice from '../Notice.jsx';

export default function LockedNotice({ record }) {
  return <Notice tone="locked" icon="lock-closed" text={record?.locked && LOCKED_MESSAGE} />;
}

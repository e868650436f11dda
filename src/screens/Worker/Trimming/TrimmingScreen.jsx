import { useDeferredValue, useRef, useState } from 'react';
import { FARMS, SESSIONS } from '../../../../functions/domain/documents.js';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import FormFailure from '../../../components/form/FormFailure.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import { useFinishSession } from '../../../hooks/worker/useFinishSession.js';
import { useNextCowForm } from '../../../hooks/worker/useNextCowForm.js';
import { useSessionCows } from '../../../hooks/worker/useSessionCows.js';
import { useRecord } from '../../../hooks/worker/useWorkerStore.js';
import { counted, dotted, farmName } from '../../../utils/describe.js';
import { formatDay } from '../../../utils/formatTime.js';
import MissingRecordScreen from '../MissingRecordScreen.jsx';
import CowFields from './CowFields.jsx';
import SessionBody, { FieldsContext } from './SessionBody.jsx';

function Session({ session }) {
  const farm = useRecord(FARMS, session.farmId);
  const cows = useSessionCows(session);
  // The list lies below the form, so it redraws after the form is ready for the next cow.
  const listed = { session: useDeferredValue(session), cows: useDeferredValue(cows) };
  const list = useRef(null);
  const idInput = useRef(null);

  const form = useNextCowForm(session, () => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    idInput.current?.focus();
  });
  const finish = useFinishSession(session, form);

  const isOpen = session.status === 'open';
  const [adding, setAdding] = useState(isOpen || !form.isBlank);
  const count = counted(session.cowCount, 'cow');

  const footer = adding ? (
    <>
      <FormFailure form={form} />
      <AppText role="status" variant="label" centered numberOfLines={1}>
        {dotted(`${count} saved`, cows.length > 0 && `last ${cows[cows.length - 1].cowId}`)}
      </AppText>
      <Button title="Save & next" onPress={form.submit} />
    </>
  ) : (
    !session.locked && (
      <Button title="Add a cow" kind="plain" icon="add" onPress={() => setAdding(true)} />
    )
  );

  return (
    <Screen
      title={farmName(farm)}
      subtitle={dotted('Trimming', formatDay(session.date))}
      action={isOpen && <Button title="Finish" kind="plain" onPress={finish} />}
      footer={footer}
      holdsList
    >
      <FieldsContext value={adding && <CowFields form={form} idRef={idInput} autoFocus />}>
        <SessionBody {...listed} listRef={list} />
      </FieldsContext>
    </Screen>
  );
}

export default function TrimmingScreen({ route }) {
  const session = useRecord(SESSIONS, route.params.sessionId);
  return session ? <Session session={session} /> : <MissingRecordScreen />;
}

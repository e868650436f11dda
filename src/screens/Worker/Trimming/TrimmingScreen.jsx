import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { FARMS, SESSIONS } from '../../../../functions/domain/documents.js';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import FormFailure from '../../../components/form/FormFailure.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import Notice from '../../../components/Notice.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import CowList from '../../../components/work/CowList.jsx';
import LockedNotice from '../../../components/work/LockedNotice.jsx';
import { useFinishSession } from '../../../hooks/worker/useFinishSession.js';
import { useNextCowForm } from '../../../hooks/worker/useNextCowForm.js';
import { useSessionCows } from '../../../hooks/worker/useSessionCows.js';
import { useRecord } from '../../../hooks/worker/useWorkerStore.js';
import { counted, dotted, farmName } from '../../../utils/describe.js';
import { formatDay } from '../../../utils/formatTime.js';
import MissingRecordScreen from '../MissingRecordScreen.jsx';
import CowFields from './CowFields.jsx';

function Session({ session }) {
  const navigation = useNavigation();
  const farm = useRecord(FARMS, session.farmId);
  const cows = useSessionCows(session);
  const list = useRef(null);
  const idInput = useRef(null);

  const form = useNextCowForm(session, () => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    idInput.current?.focus();
  });
  const finish = useFinishSession(session, form);
  const openCow = useCallback((cow) => navigation.navigate('Cow', { cow }), [navigation]);

  const isOpen = session.status === 'open';
  const [adding, setAdding] = useState(isOpen || !form.isBlank);
  const count = counted(session.cowCount, 'cow');
  const absent = session.cowCount - cows.length;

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
      <CowList
        ref={list}
        cows={cows}
        onOpen={session.locked ? undefined : openCow}
        {...(absent > 0 && { empty: null })}
        header={
          <>
            <LockedNotice record={session} />
            {adding && <CowFields form={form} idRef={idInput} autoFocus />}
            <SectionTitle title="Recorded" aside={count} />
            <Notice
              tone="waiting"
              icon="cloud-download"
              text={
                absent > 0 &&
                `${counted(absent, 'cow')} not on this phone yet. A signal brings the full list.`
              }
            />
          </>
        }
      />
    </Screen>
  );
}

export default function TrimmingScreen({ route }) {
  const session = useRecord(SESSIONS, route.params.sessionId);
  return session ? <Session session={session} /> : <MissingRecordScreen />;
}

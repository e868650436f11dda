import { useNavigation } from '@react-navigation/native';
import { createContext, memo, useCallback, useContext } from 'react';
import Notice from '../../../components/Notice.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import CowList from '../../../components/work/CowList.jsx';
import LockedNotice from '../../../components/work/LockedNotice.jsx';
import { counted } from '../../../utils/describe.js';

/** The form's fields. They come through context, so that typing does not redraw the list. */
export const FieldsContext = createContext(null);
const Fields = () => useContext(FieldsContext);

function SessionBody({ session, cows, listRef }) {
  const navigation = useNavigation();
  const openCow = useCallback((cow) => navigation.navigate('Cow', { cow }), [navigation]);
  const absent = session.cowCount - cows.length;

  return (
    <CowList
      ref={listRef}
      cows={cows}
      onOpen={session.locked ? undefined : openCow}
      {...(absent > 0 && { empty: null })}
      header={
        <>
          <LockedNotice record={session} />
          <Fields />
          <SectionTitle title="Recorded" aside={counted(session.cowCount, 'cow')} />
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
  );
}

export default memo(SessionBody);

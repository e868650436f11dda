import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/frame/Screen.jsx';

export default function MissingRecordScreen() {
  return (
    <Screen title="Record">
      <EmptyState
        icon="reader-outline"
        title="This record is gone"
        hint="Anything of yours that was not applied is kept in Profile."
      />
    </Screen>
  );
}

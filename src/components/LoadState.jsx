import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, space } from '../constants/theme.js';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';

/** Stands in for data that is loading, failed, or out of reach offline. */
export default function LoadState({ status, message, retry }) {
  if (status === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Connection needed"
        hint="This loads as soon as you have a signal."
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Could not load this"
        hint={message ?? 'If this keeps happening, sign out and sign in again.'}
      >
        <Button title="Try again" kind="plain" onPress={retry} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.pine}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });

import { FlatList, StyleSheet, View } from 'react-native';
import { space, touch } from '../constants/theme.js';
import LoadState from './LoadState.jsx';

const READY = { status: 'ready' };
const NOTHING = [];

/** A virtualised list with its loading, failing and empty states. Items have an `id`. */
export default function CardList({
  items,
  load = READY,
  loadMore,
  header,
  footer,
  empty,
  ...props
}) {
  const isReady = load.status === 'ready';
  return (
    <FlatList
      data={isReady ? items : NOTHING}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={isReady ? empty : <LoadState {...load} />}
      ListFooterComponent={isReady && loadMore ? <LoadState status="loading" /> : footer}
      onEndReached={isReady ? loadMore : null}
      onEndReachedThreshold={1}
      initialNumToRender={6}
      windowSize={5}
      strictMode
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      tabIndex={0}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The last card scrolls clear of the round "+" button.
  content: {
    gap: space.m,
    padding: space.l,
    paddingTop: space.xl,
    paddingBottom: touch.glove + 2 * space.l,
  },
  header: { gap: space.m },
});

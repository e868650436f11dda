import { StyleSheet, View } from 'react-native';
import { palette, radius, raised, space } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Badge from './Badge.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** Empty `lines` and `badges` are left out. `children` form a footer outside the tappable part. */
export default function Card({ lead, title, lines = [], badges = [], onPress, children }) {
  const shownBadges = badges.filter(Boolean);
  const mostLines = onPress ? 3 : undefined;
  const summary = (
    <View style={styles.summary}>
      {!!lead && (
        <AppText variant="label" color={palette.pine}>
          {lead}
        </AppText>
      )}
      <AppText variant="title" numberOfLines={mostLines}>
        {title}
      </AppText>
      {lines.filter(Boolean).map((line, index) => (
        <AppText key={index} variant="caption" numberOfLines={mostLines}>
          {line}
        </AppText>
      ))}
      {shownBadges.length > 0 && (
        <View style={styles.badges}>
          {shownBadges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.card}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.head}>
          {summary}
          <Icon name="chevron-forward" />
        </Touchable>
      ) : (
        !!title && <View style={styles.head}>{summary}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...raised,
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  // Reaches into the card's padding, so a tap near the edge counts.
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    margin: -space.m,
    padding: space.m,
  },
  summary: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginTop: space.xs },
});

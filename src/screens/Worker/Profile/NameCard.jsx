import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Badge from '../../../components/Badge.jsx';
import Card from '../../../components/Card.jsx';
import { ROLE_LABELS } from '../../../constants/labels.js';
import { palette, space } from '../../../constants/theme.js';

function initialsOf(fullName) {
  const [first, ...rest] = fullName.split(' ').map(([letter]) => letter.toUpperCase());
  return first + (rest.pop() ?? '');
}

export default function NameCard({ user }) {
  return (
    <Card>
      <View style={styles.row}>
        <View aria-hidden style={styles.disc}>
          <AppText variant="heading" color={palette.lime} allowFontScaling={false}>
            {initialsOf(user.fullName)}
          </AppText>
        </View>
        <View style={styles.name}>
          <AppText variant="title">{user.fullName}</AppText>
          <Badge label={ROLE_LABELS[user.role]} tone="good" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.l },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    backgroundColor: palette.forest,
  },
  name: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});

import { StyleSheet, View } from 'react-native';
import { toggleBlock, toggleClaw } from '../../../../functions/domain/trimming.js';
import Chip from '../../../components/form/Chip.jsx';
import Field from '../../../components/form/Field.jsx';
import { CLAW_LABELS } from '../../../constants/labels.js';
import { palette, radius, space } from '../../../constants/theme.js';
import steady from '../../../components/steady.jsx';

/** The claws as they stand on the cow, seen from above with her head up. Blocks are on the outside. */
function ClawGrid({ onChange, ...cow }) {
  const side = (claws, direction) => (
    <View style={styles.side}>
      {claws.map((claw) => (
        <View key={claw} style={[styles.leg, direction]}>
          <Chip
            title={claw}
            label={`${claw}, ${CLAW_LABELS[claw]}`}
            chosen={cow.claws.includes(claw)}
            onPress={() => onChange(toggleClaw(cow, claw))}
          />
          <Chip
            title="Block"
            label={`Block ${claw}`}
            chosen={cow.blockedClaws.includes(claw)}
            onPress={() => onChange(toggleBlock(cow, claw))}
          />
        </View>
      ))}
    </View>
  );

  return (
    <Field label="Claws treated">
      <View role="group" aria-label="Claws treated" style={styles.grid}>
        {side(['LF', 'LH'], styles.mirrored)}
        <View aria-hidden style={styles.cow}>
          <View style={[styles.hide, styles.head]} />
          <View style={[styles.hide, styles.ears]} />
          <View style={[styles.hide, styles.back]} />
          <View style={[styles.hide, styles.tail]} />
        </View>
        {side(['RF', 'RH'])}
      </View>
    </Field>
  );
}

export default steady(ClawGrid, 'onChange');

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: space.s },
  side: { flex: 1, gap: space.s },
  leg: { flexDirection: 'row', gap: space.s },
  mirrored: { flexDirection: 'row-reverse' },
  cow: { width: 36, alignItems: 'center' },
  hide: { borderRadius: radius.sheet, backgroundColor: palette.sage },
  head: { width: 18, height: 30, marginBottom: -space.xs },
  ears: { position: 'absolute', top: 15, width: 34, height: 7 },
  back: { flex: 1, width: 36 },
  tail: { width: 4, height: 14, marginTop: -2 },
});

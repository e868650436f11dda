import { StyleSheet, View } from 'react-native';
import { FINDINGS, toggleFinding } from '../../../../functions/domain/trimming.js';
import Chip from '../../../components/form/Chip.jsx';
import Field from '../../../components/form/Field.jsx';
import { FINDING_LABELS } from '../../../constants/labels.js';
import { space } from '../../../constants/theme.js';
import steady from '../../../components/steady.jsx';

function FindingChips({ findings, onChange }) {
  return (
    <Field label="Findings">
      <View role="group" aria-label="Findings" style={styles.findings}>
        {FINDINGS.map((finding) => (
          <Chip
            key={finding}
            title={FINDING_LABELS[finding]}
            chosen={findings.includes(finding)}
            style={styles.finding}
            onPress={() => onChange(toggleFinding({ findings }, finding))}
          />
        ))}
      </View>
    </Field>
  );
}

export default steady(FindingChips, 'onChange');

const styles = StyleSheet.create({
  findings: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  finding: { flexBasis: '45%' },
});

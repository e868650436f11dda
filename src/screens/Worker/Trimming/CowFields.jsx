import { StyleSheet, View } from 'react-native';
import { FINDINGS, LAME_SCORES, toggleFinding } from '../../../../functions/domain/trimming.js';
import Chip from '../../../components/form/Chip.jsx';
import ChoiceField from '../../../components/form/ChoiceField.jsx';
import Field from '../../../components/form/Field.jsx';
import TextField from '../../../components/form/TextField.jsx';
import { FINDING_LABELS, YES_OR_NO } from '../../../constants/labels.js';
import { space } from '../../../constants/theme.js';
import ClawGrid from './ClawGrid.jsx';

const SCORES = LAME_SCORES.map((value) => ({ value, label: String(value) }));

export default function CowFields({ form, idRef, autoFocus }) {
  const cow = form.values;
  return (
    <>
      <TextField
        ref={idRef}
        label="Cow ID"
        large
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // A tag reader types the ID and then Enter.
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={({ nativeEvent }) => form.submit({ cowId: nativeEvent.text })}
        {...form.field('cowId')}
      />
      <ClawGrid cow={cow} onChange={form.change} />
      <Field label="Findings">
        <View role="group" aria-label="Findings" style={styles.findings}>
          {FINDINGS.map((finding) => (
            <Chip
              key={finding}
              title={FINDING_LABELS[finding]}
              chosen={cow.findings.includes(finding)}
              style={styles.finding}
              onPress={() => form.change(toggleFinding(cow, finding))}
            />
          ))}
        </View>
      </Field>
      <ChoiceField label="Lame score" options={SCORES} {...form.field('lameScore')} />
      <ChoiceField label="Bandage" options={YES_OR_NO} {...form.field('bandage')} />
      <TextField label="Note" multiline {...form.field('note')} />
    </>
  );
}

const styles = StyleSheet.create({
  findings: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  finding: { flexBasis: '45%' },
});

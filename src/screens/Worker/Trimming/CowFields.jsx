import { LAME_SCORES } from '../../../../functions/domain/trimming.js';
import ChoiceField from '../../../components/form/ChoiceField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import { YES_OR_NO } from '../../../constants/labels.js';
import ClawGrid from './ClawGrid.jsx';
import FindingChips from './FindingChips.jsx';

const SCORES = LAME_SCORES.map((value) => ({ value, label: String(value) }));

export default function CowFields({ form, idRef, autoFocus }) {
  const { claws, blockedClaws, findings } = form.values;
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
      <ClawGrid claws={claws} blockedClaws={blockedClaws} onChange={form.change} />
      <FindingChips findings={findings} onChange={form.change} />
      <ChoiceField label="Lame score" options={SCORES} {...form.field('lameScore')} />
      <ChoiceField label="Bandage" options={YES_OR_NO} {...form.field('bandage')} />
      <TextField label="Note" multiline {...form.field('note')} />
    </>
  );
}

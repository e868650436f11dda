import { Picker } from '@react-native-picker/picker';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { inputBox, inputState, inputText, space, touch } from '../../constants/theme.js';
import { searchIn } from '../../utils/search.js';
import AppText from '../AppText.jsx';
import Field from './Field.jsx';
import TextBox from './TextBox.jsx';
import steady from '../steady.jsx';

const SEARCH_FROM = 12;
const MOST_LISTED = 50;
const NONE = '';

/** The platform's picker. A long list gets a search box, and a search with one match chooses it. */
function SelectField({ label, options, placeholder, value, onChange, error, disabled }) {
  const [search, setSearch] = useState('');
  const find = useMemo(() => searchIn(options, (option) => option.label), [options]);
  const found = find(search);
  const chosen = options.filter((option) => option.value === value);
  const firstFound = found.slice(0, MOST_LISTED);
  const listed = firstFound.includes(chosen[0]) ? firstFound : [...chosen, ...firstFound];
  const searchable = !disabled && options.length > SEARCH_FROM;

  function onSearch(typed) {
    setSearch(typed);
    const [first, second] = find(typed);
    if (first && !second) onChange(first.value);
  }

  return (
    <Field label={label} error={error}>
      {searchable && (
        <TextBox
          label={`Search ${label.toLowerCase()}s`}
          placeholder="Type to search"
          autoCorrect={false}
          value={search}
          onChange={onSearch}
        />
      )}
      <View style={[styles.box, inputState({ error, disabled })]}>
        <Picker
          accessibilityLabel={label}
          enabled={!disabled}
          selectedValue={value ?? NONE}
          onValueChange={(picked) => onChange(picked === NONE ? null : picked)}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {placeholder && <Picker.Item value={NONE} label={placeholder} color={inputText.color} />}
          {listed.map((option) => (
            <Picker.Item key={option.value} {...option} color={inputText.color} />
          ))}
        </Picker>
      </View>
      {searchable && found.length === 0 && (
        <AppText variant="caption">Nothing matches this search.</AppText>
      )}
      {searchable && found.length > MOST_LISTED && (
        <AppText variant="caption">{`The first ${MOST_LISTED} of ${found.length}. Search to find the rest.`}</AppText>
      )}
    </Field>
  );
}

export default steady(SelectField, 'onChange');

const styles = StyleSheet.create({
  box: { ...inputBox, overflow: 'hidden', paddingHorizontal: space.s },
  picker: { ...inputText, minHeight: touch.finger, borderWidth: 0, backgroundColor: 'transparent' },
  wheel: { ...inputText, height: 120 },
});

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { usePrompts } from './usePrompts.js';

/** Asks before a changed form is left, by any way back. Returns the way out for after a save. */
export function useDiscardGuard(changed) {
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const saved = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      yes: 'Discard',
      no: 'Keep editing',
      danger: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (go = navigation.goBack) => {
    saved.current = true;
    // A slow save can end after the user has moved on.
    if (navigation.isFocused()) go();
  };
}

import { useMemo, useState } from 'react';
import { PromptContext } from '../../hooks/usePrompts.js';
import AppText from '../AppText.jsx';
import Button from '../Button.jsx';
import Sheet from './Sheet.jsx';
import Toast from './Toast.jsx';

export default function PromptProvider({ children }) {
  const [message, setMessage] = useState(null);
  const [question, setQuestion] = useState(null);

  const prompts = useMemo(
    () => ({
      toast: (text) => setMessage({ text }),
      confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
    }),
    [],
  );

  function answer(agreed) {
    setQuestion(null);
    question.resolve(agreed);
  }

  return (
    <PromptContext value={prompts}>
      {children}
      {message && <Toast message={message} onDone={setMessage} />}
      {question && (
        <Sheet title={question.title} onClose={() => answer(false)}>
          {!!question.message && <AppText>{question.message}</AppText>}
          <Button
            title={question.yes}
            kind={question.danger ? 'danger' : 'main'}
            onPress={() => answer(true)}
          />
          <Button title={question.no ?? 'Not now'} kind="plain" onPress={() => answer(false)} />
        </Sheet>
      )}
    </PromptContext>
  );
}

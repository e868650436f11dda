import { createContext, useContext } from 'react';

export const PromptContext = createContext(null);

/** `toast(text)`, and `confirm({ title, message, yes, no, danger })`, which resolves to a boolean. */
export const usePrompts = () => useContext(PromptContext);

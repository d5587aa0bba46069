import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

type Search = {
  text: string;
  /** The trimmed text after typing pauses; undefined if it is blank. */
  term: string | undefined;
  setText(text: string): void;
  clearText(): void;
};

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [term, setTerm] = useState<string>();

  useEffect(() => {
    const nextTerm = text.trim() || undefined;
    if (nextTerm === term) return;
    const timer = setTimeout(() => setTerm(nextTerm), nextTerm ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text, term]);

  return { text, term, setText, clearText: () => setText('') };
}

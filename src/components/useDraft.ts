import { useEffect, useRef, useState } from 'react';
import { createEditGroup, type EditGroup } from './editGroup';
import { useLatestRef } from './useLatestRef';

/** A typing pause of this length commits, so that the first digit of a number is not rejected. */
const COMMIT_DELAY_MS = 700;

export interface Draft<Text> {
  /** What the user typed, or `shownText` when no edit is in progress. */
  text: Text;
  change(text: Text): void;
  /** Commits even unchanged text, and ends the edit. */
  submit(): void;
  /** Commits typed text, if any, and ends the edit. */
  finish(): void;
}

/** Holds typed text until the edit ends. All commits of one edit share a group. */
export function useDraft<Text>(
  shownText: Text,
  onCommit: (text: Text, group: EditGroup) => void,
): Draft<Text> {
  const [typedText, setTypedText] = useState<Text | null>(null);
  const uncommittedTextRef = useRef<Text | null>(null);
  const groupRef = useRef<EditGroup | null>(null);
  const onCommitRef = useLatestRef(onCommit);

  function commitPendingText() {
    const text = uncommittedTextRef.current;
    uncommittedTextRef.current = null;
    if (text !== null) {
      groupRef.current ??= createEditGroup();
      onCommitRef.current(text, groupRef.current);
    }
  }
  const commitPendingTextRef = useLatestRef(commitPendingText);

  useEffect(() => {
    if (typedText === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => commitPendingTextRef.current(),
      COMMIT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [typedText, commitPendingTextRef]);

  // A field that is removed while focused receives no blur event.
  useEffect(() => () => commitPendingTextRef.current(), [commitPendingTextRef]);

  function finish() {
    commitPendingText();
    groupRef.current = null;
    setTypedText(null);
  }

  return {
    text: typedText ?? shownText,
    change(text) {
      uncommittedTextRef.current = text;
      setTypedText(text);
    },
    submit() {
      uncommittedTextRef.current = typedText ?? shownText;
      finish();
    },
    finish,
  };
}

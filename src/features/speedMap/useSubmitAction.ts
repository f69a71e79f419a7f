import { useEffect, useState } from 'react';
import { useLatestRef } from '../../components/useLatestRef';

/**
 * Runs `action` after typed text has reached the store. A field commits when it unmounts, so give
 * `fieldKey` to the fields as their key, and read their values from the store inside `action`.
 */
export function useSubmitAction(action: () => void) {
  const [submitCount, setSubmitCount] = useState(0);
  const actionRef = useLatestRef(action);
  useEffect(() => {
    if (submitCount > 0) {
      actionRef.current();
    }
  }, [submitCount, actionRef]);
  return {
    fieldKey: submitCount,
    submit: () => setSubmitCount(count => count + 1),
  };
}

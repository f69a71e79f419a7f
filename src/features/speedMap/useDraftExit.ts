import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasDraftEdits } from '../../store/speedMapDraft';
import { commitDraft } from '../../store/speedMapThunks';

/** Leaves the Speed Map screen. Cancel and the system's back ask first when there are edits. */
export function useDraftExit() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasEdits = useAppSelector(selectHasDraftEdits);
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'leaving'>(
    'editing',
  );
  const isLeaving = phase === 'leaving';

  usePreventRemove(hasEdits && !isLeaving, () => setPhase('confirming'));
  useEffect(() => {
    if (isLeaving) {
      navigation.goBack();
    }
  }, [isLeaving, navigation]);

  return {
    isConfirmingDiscard: phase === 'confirming',
    requestCancel: () => navigation.goBack(),
    resumeEditing: () => setPhase('editing'),
    discardAndLeave: () => setPhase('leaving'),
    commitAndLeave() {
      dispatch(commitDraft());
      setPhase('leaving');
    },
  };
}

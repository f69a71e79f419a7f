import { useLayoutEffect } from 'react';
import { Screen } from '../components/Screen';
import { SpeedMapWorkspace } from '../features/speedMap/SpeedMapWorkspace';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsDraftOpen } from '../store/speedMapDraft';
import { openDraft } from '../store/speedMapThunks';

/** Opens above the Editor, and edits a draft of that project's map. */
export function SpeedMapScreen() {
  const dispatch = useAppDispatch();
  const isDraftOpen = useAppSelector(selectIsDraftOpen);
  useLayoutEffect(() => dispatch(openDraft()), [dispatch]);
  return <Screen>{isDraftOpen && <SpeedMapWorkspace />}</Screen>;
}

import { useEffect, useRef } from 'react';
import type { AudioJob } from '../../device/AudioJob';
import type { MediaLocation, PickedMedia } from '../../device/MediaPicker';
import { useAppDispatch } from '../../store/hooks';
import { startImport, type ImportOutcome } from '../../store/importThunks';

interface ImportAttempt {
  location: MediaLocation;
  media: PickedMedia | null;
}

/** Runs one import at a time, and remembers the last pick for a retry. */
export function useImportFlow(onImported: (projectId: string) => void) {
  const dispatch = useAppDispatch();
  const jobRef = useRef<AudioJob<ImportOutcome> | null>(null);
  const lastAttemptRef = useRef<ImportAttempt>({
    location: 'files',
    media: null,
  });

  useEffect(() => () => jobRef.current?.cancel(), []);

  async function runAttempt({ location, media }: ImportAttempt) {
    if (jobRef.current) {
      return;
    }
    jobRef.current = dispatch(startImport(location, media));
    const outcome = await jobRef.current.result;
    jobRef.current = null;
    lastAttemptRef.current = { location, media: outcome.media };
    if (outcome.projectId) {
      onImported(outcome.projectId);
    }
  }

  return {
    importFrom: (location: MediaLocation) =>
      runAttempt({ location, media: null }),
    retryImport: () => runAttempt(lastAttemptRef.current),
    cancelImport: () => jobRef.current?.cancel(),
  };
}

import { useEffect } from 'react';
import { showNotice } from '../../components/Notices';
import { watchEntitlement } from '../../store/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { NoticeKind } from '../../store/noticeSlice';
import { loadLibrary } from '../../store/projectThunks';

const NOTICE_MESSAGES: Record<NoticeKind, string> = {
  pro_lost:
    'Pro has ended. Your Speed Maps are kept, and tracks play at a steady tempo until you renew.',
  save_failed:
    'That change could not be saved. Free some space on your phone and try again.',
  playback_failed: 'Playback stopped unexpectedly. Press Play to try again.',
};

/** Work that lasts as long as the app and draws nothing. */
export function AppEffects() {
  const dispatch = useAppDispatch();
  const isLibraryReady = useAppSelector(
    state => state.projects.load.status === 'ready',
  );
  const notice = useAppSelector(state => state.notice);

  useEffect(() => {
    void dispatch(loadLibrary());
  }, [dispatch]);

  // The store's answers are applied after the stored entitlement, so that they replace it.
  useEffect(
    () => (isLibraryReady ? dispatch(watchEntitlement()) : undefined),
    [dispatch, isLibraryReady],
  );

  useEffect(() => {
    if (notice) {
      showNotice(NOTICE_MESSAGES[notice.kind]);
    }
  }, [notice]);

  return null;
}

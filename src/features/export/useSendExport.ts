import { useRef } from 'react';
import { showNotice } from '../../components/Notices';
import { getErrorCode } from '../../core/AppError';
import type { ExportRecord } from '../../core/exportRecord';
import type { FileSharer } from '../../device/FileSharer';
import { sendExport } from '../../store/exportThunks';
import { useAppDispatch } from '../../store/hooks';

const FAILURE_NOTICES: Record<keyof FileSharer, string> = {
  shareFile: 'The file could not be shared. Try again, or use Save to Files.',
  saveToFiles:
    'The file could not be saved. Try again, or choose another location.',
};
const STORAGE_FULL_NOTICE = 'Storage is full. Free some space and try again.';

/** Opens the share sheet or Save to Files, one at a time. Dismissing either shows nothing. */
export function useSendExport(record: ExportRecord) {
  const dispatch = useAppDispatch();
  const isSendingRef = useRef(false);

  return async function send(method: keyof FileSharer): Promise<void> {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    try {
      const outcome = await dispatch(sendExport(record, method));
      if (method === 'saveToFiles' && outcome === 'completed') {
        showNotice('Saved to Files.');
      }
    } catch (error) {
      showNotice(
        getErrorCode(error) === 'storage_full'
          ? STORAGE_FULL_NOTICE
          : FAILURE_NOTICES[method],
      );
    } finally {
      isSendingRef.current = false;
    }
  };
}

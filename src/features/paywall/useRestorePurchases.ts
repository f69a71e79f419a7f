import { useState } from 'react';
import { restorePurchases } from '../../store/billingThunks';
import { useAppDispatch } from '../../store/hooks';
import {
  RESTORE_MESSAGES,
  type BillingMessage,
  type RestoreStatus,
} from './billingMessages';

export interface RestoreControl {
  status: RestoreStatus;
  /** What to tell the user about `status`. */
  message: BillingMessage | null;
  restore(): Promise<void>;
  clearMessage(): void;
}

export function useRestorePurchases(): RestoreControl {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<RestoreStatus>('idle');
  return {
    status,
    message: RESTORE_MESSAGES[status],
    async restore() {
      setStatus('restoring');
      setStatus(await dispatch(restorePurchases()));
    },
    clearMessage: () => setStatus('idle'),
  };
}

import type { RestoreOutcome } from '../../store/billingThunks';

export interface BillingMessage {
  text: string;
  isError: boolean;
}

export type RestoreStatus = 'idle' | 'restoring' | RestoreOutcome;

const OFFLINE_MESSAGE = { text: 'Needs a connection.', isError: true };
const STORE_ERROR_MESSAGE = {
  text: 'The store did not answer. Try again.',
  isError: true,
};

export const RESTORE_MESSAGES: Record<RestoreStatus, BillingMessage | null> = {
  idle: null,
  cancelled: null,
  restoring: { text: 'Checking with the store…', isError: false },
  restored: { text: 'Pro is restored.', isError: false },
  nothing_to_restore: {
    text: 'Nothing to restore. This store account does not have Pro.',
    isError: false,
  },
  offline: OFFLINE_MESSAGE,
  error: STORE_ERROR_MESSAGE,
};

import { FormSection } from '../../components/FormSection';
import { showNotice } from '../../components/Notices';
import { useAppNavigation } from '../../navigation/routes';
import { selectIsPro } from '../../store/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { openSubscriptionPage } from '../../store/systemThunks';
import { useRestorePurchases } from '../paywall/useRestorePurchases';
import { LinkRow } from './LinkRow';

export function ProSection() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  const { status, message, restore } = useRestorePurchases();

  function manageSubscription() {
    dispatch(openSubscriptionPage()).catch(() =>
      showNotice(
        'The store could not be opened. Find Giusto under Subscriptions in the store’s app.',
      ),
    );
  }

  return (
    <FormSection>
      {isPro ? (
        <LinkRow
          label="Pro"
          text="Active"
          note="Manage or cancel it in the store."
          icon="arrow-top-right"
          onPress={manageSubscription}
        />
      ) : (
        <LinkRow
          label="Pro"
          text="Not active"
          onPress={() =>
            navigation.navigate('Paywall', { opensSpeedMap: false })
          }
        />
      )}
      <LinkRow
        label="Purchases"
        text="Restore purchases"
        note={message?.text}
        noteColor={message?.isError ? 'error' : undefined}
        disabled={status === 'restoring'}
        onPress={restore}
      />
    </FormSection>
  );
}

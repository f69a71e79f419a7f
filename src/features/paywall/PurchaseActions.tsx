import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { formatPrice } from './formatPrice';
import { usePurchase } from './usePurchase';
import { useRestorePurchases } from './useRestorePurchases';

export function PurchaseActions() {
  const navigation = useAppNavigation();
  const { product, action, isBuying, ...purchase } = usePurchase();
  const restoration = useRestorePurchases();
  const isRestoring = restoration.status === 'restoring';
  const message = restoration.message ?? purchase.message;
  useAnnouncement(message?.text);

  function runAction() {
    restoration.clearMessage();
    action.onPress?.();
  }

  return (
    <View>
      {message && (
        <AppText
          variant="body"
          color={message.isError ? 'error' : 'textPrimary'}
          isCentered
          style={styles.message}
        >
          {message.text}
        </AppText>
      )}
      <Button
        label={action.label}
        disabled={!action.onPress || isRestoring}
        onPress={runAction}
      />
      <AppText variant="caption" isCentered style={styles.terms}>
        {product
          ? `Renews automatically at ${formatPrice(product)} until you cancel it in your store account.`
          : 'Pro is a subscription. It renews automatically until you cancel it in your store account.'}
      </AppText>
      <View style={styles.links}>
        <TextButton
          label="Restore"
          disabled={isBuying || isRestoring}
          onPress={restoration.restore}
        />
        <TextButton
          label="Terms"
          role="link"
          color="textSecondary"
          onPress={() => navigation.navigate('Legal', { documentId: 'terms' })}
        />
        <TextButton
          label="Privacy"
          role="link"
          color="textSecondary"
          onPress={() =>
            navigation.navigate('Legal', { documentId: 'privacy' })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.md },
  terms: { marginTop: SPACING.sm },
  links: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
});

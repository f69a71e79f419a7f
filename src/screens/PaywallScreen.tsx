import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { DoubleRule } from '../components/DoubleRule';
import { Screen, TopBar, useBottomPadding } from '../components/Screen';
import { TextButton } from '../components/TextButton';
import { ProBenefits } from '../features/paywall/ProBenefits';
import { PurchaseActions } from '../features/paywall/PurchaseActions';
import type { ScreenProps } from '../navigation/routes';
import { selectIsPro } from '../store/entitlementSlice';
import { useAppSelector } from '../store/hooks';
import {
  COMPACT_MAX_FONT_SCALE,
  PAGE_MARGIN,
  SPACING,
  useIsLargeText,
} from '../theme';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const isPro = useAppSelector(selectIsPro);
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const paddingBottom = useBottomPadding();

  // A purchase, a restore and a pending purchase that completes later all end in Pro.
  const shouldOpenSpeedMap = isPro && isFocused && route.params.opensSpeedMap;
  useEffect(() => {
    if (shouldOpenSpeedMap) {
      navigation.replace('SpeedMap');
    }
  }, [shouldOpenSpeedMap, navigation]);

  const footer = (
    <View style={[styles.footer, { paddingBottom }]}>
      <DoubleRule />
      {isPro ? (
        <>
          <AppText variant="body" role="alert" aria-live="polite" isCentered>
            Thank you. The Speed Map is in the Advanced tab of every track.
          </AppText>
          <Button label="Done" onPress={() => navigation.goBack()} />
        </>
      ) : (
        <PurchaseActions />
      )}
    </View>
  );

  return (
    <Screen>
      <TopBar
        leading={
          <AppText
            variant="label"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            Giusto Pro
          </AppText>
        }
      >
        <TextButton
          label="Close"
          align="right"
          onPress={() => navigation.goBack()}
        />
      </TopBar>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View style={styles.benefits}>
          <ProBenefits
            headline={
              isPro ? 'Pro is active.' : 'Let the tempo\nmove with you.'
            }
          />
        </View>
        {/* With large text, a fixed footer would leave no room for the rest. */}
        {isLargeText && footer}
      </ScrollView>
      {!isLargeText && footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  benefits: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  footer: { paddingHorizontal: PAGE_MARGIN, gap: SPACING.md },
});

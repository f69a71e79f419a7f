import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { BackButton, Screen, TopBar } from '../components/Screen';
import { PAGE_MARGIN, SPACING } from '../theme';
import { useAppNavigation } from './routes';

/** Routes whose name is not what users call them. */
const ROUTE_TITLES: Record<string, string> = {
  SpeedMap: 'Speed Map',
  Paywall: 'Pro',
};

interface PageScreenProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

function usePreviousRouteTitle(): string {
  const { key } = useRoute();
  const name = useNavigationState(
    ({ routes }) =>
      routes[routes.findIndex(route => route.key === key) - 1]?.name ??
      'Library',
  );
  return ROUTE_TITLES[name] ?? name;
}

/** A scrolling page with a title and a way back. */
export function PageScreen({ title, subtitle, children }: PageScreenProps) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TopBar
        leading={
          <BackButton
            destination={usePreviousRouteTitle()}
            onPress={() => navigation.goBack()}
          />
        }
      />
      <ScrollView
        style={{ marginBottom: useSafeAreaInsets().bottom }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {subtitle && <AppText variant="label">{subtitle}</AppText>}
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.md,
  },
  heading: {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    gap: SPACING.xs,
  },
});

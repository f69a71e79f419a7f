import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { GuideId } from '../core/guide';

export type RouteParameters = {
  Library: undefined;
  Editor: { projectId: string };
  SpeedMap: undefined;
  Paywall: { opensSpeedMap: boolean };
  Guides: undefined;
  Guide: { guideId: GuideId };
  Settings: undefined;
  Legal: { documentId: 'privacy' | 'terms' };
  Licenses: undefined;
};

export type ScreenProps<Route extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Route>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation();
}

import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = Record<'Record' | 'Journeys' | 'Devices' | 'Settings', undefined>;

export type Routes = {
  Safety: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Live: undefined;
  Detail: { id: string };
  /** `t` is where the cursor stood. */
  Edit: { id: string; kind: 'trim' | 'split' | 'merge'; t?: number };
  Totals: undefined;
  OrphanExports: undefined;
  Calibration: undefined;
  Feedback: { accessoryServices: readonly string[] } | undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useScreens(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}

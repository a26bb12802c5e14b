import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AboutScreen } from '../about/AboutScreen';
import { SafetyScreen } from '../about/SafetyScreen';
import { CalibrationScreen } from '../aircraft/CalibrationScreen';
import { DetailScreen } from '../detail/DetailScreen';
import { DevicesScreen } from '../devices/DevicesScreen';
import { EditScreen } from '../edit/EditScreen';
import { OrphanExportsScreen } from '../exchange/OrphanExportsScreen';
import { FeedbackScreen } from '../feedback/FeedbackScreen';
import { HomeScreen } from '../home/HomeScreen';
import { JourneysScreen } from '../journeys/JourneysScreen';
import { LiveScreen } from '../live/LiveScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { useSetting } from '../state/use-setting';
import { TotalsScreen } from '../totals/TotalsScreen';
import type { Routes, TabRoutes } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();
const OWN_HEADER = { headerShown: false };
/** Or iOS would take a drag on a map or a slider for a swipe back. */
const DRAGGED_ON = { fullScreenGestureEnabled: false };

function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={OWN_HEADER} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Record" component={HomeScreen} />
      <Tab.Screen name="Journeys" component={JourneysScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactNode {
  const [safetyAccepted] = useSetting('safetyAccepted');
  return (
    <Stack.Navigator
      screenOptions={OWN_HEADER}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      {safetyAccepted ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Live" component={LiveScreen} />
          <Stack.Screen name="Detail" component={DetailScreen} options={DRAGGED_ON} />
          <Stack.Screen name="Edit" component={EditScreen} options={DRAGGED_ON} />
          <Stack.Screen name="Totals" component={TotalsScreen} />
          <Stack.Screen name="OrphanExports" component={OrphanExportsScreen} />
          <Stack.Screen name="Calibration" component={CalibrationScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Safety" component={SafetyScreen} />
      )}
    </Stack.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, use, type ReactElement } from 'react';

import { AppContext } from '../context/app';
import type { StackRoutes, TabRoutes } from '../context/routes';
import { AnalysisScreen } from '../features/analysis/AnalysisScreen';
import { FieldScreen } from '../features/analysis/FieldScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { LegalScreen } from '../features/legal/LegalScreen';
import { CardScreen } from '../features/library/CardScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { PlanScreen } from '../features/plan/PlanScreen';
import { PremiumScreen } from '../features/premium/PremiumScreen';
import { QuizScreen } from '../features/quiz/QuizScreen';
import { ReadingScreen } from '../features/quiz/ReadingScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SummaryScreen } from '../features/summary/SummaryScreen';
import { useStrings } from '../strings/strings';
import { useReducedMotion } from '../ui/useReducedMotion';
import { usePalette } from '../ui/theme';
import { sceneLayout } from './Scene';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

/** The navigators are built before the records are open, and a tab's screen only after. */
function OnceOpen({ children }: { children: ReactElement }): ReactElement | null {
  return use(AppContext) && children;
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={(props) => <OnceOpen>{sceneLayout(props)}</OnceOpen>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Analysis" getComponent={() => AnalysisScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

export const Navigation = memo(function Navigation(): ReactElement {
  const { ground } = usePalette();
  const { appName } = useStrings();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }}
      documentTitle={{ formatter: () => appName }}
    >
      <Stack.Navigator screenLayout={sceneLayout} screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
        <Stack.Screen name="Summary" getComponent={() => SummaryScreen} />
        <Stack.Screen name="Reading" getComponent={() => ReadingScreen} />
        <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
        <Stack.Screen name="Field" getComponent={() => FieldScreen} />
        <Stack.Screen name="Library" getComponent={() => LibraryScreen} />
        <Stack.Screen name="Card" getComponent={() => CardScreen} />
        <Stack.Screen name="Premium" getComponent={() => PremiumScreen} />
        <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});

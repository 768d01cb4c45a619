import {useNavigation} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {HeaderButton} from '../components/HeaderButton';
import {useColors} from '../hooks/useColors';
import {ActivityDetailScreen} from '../screens/ActivityDetail/ActivityDetailScreen';
import {GoalDetailScreen} from '../screens/GoalDetail/GoalDetailScreen';
import {GoalsScreen} from '../screens/Goals/GoalsScreen';
import {HistoryScreen} from '../screens/History/HistoryScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {TodayScreen} from '../screens/Today/TodayScreen';
import {TrendsScreen} from '../screens/Trends/TrendsScreen';
import type {TabStackRoutes} from './routes';

const Stack = createNativeStackNavigator<TabStackRoutes>();

function TrendsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderButton label="Trends" icon={ChartNoAxesColumn} onPress={() => navigation.navigate('Trends')} />
  );
}

function AddGoalButton(): ReactNode {
  const navigation = useNavigation();
  return <HeaderButton label="Add goal" icon={Plus} onPress={() => navigation.navigate('GoalEditor', {})} />;
}

/** Each tab renders its own instance, so a detail screen opens inside the current tab. */
export function TabStack({initialRouteName}: {initialRouteName: keyof TabStackRoutes}): ReactNode {
  const colors = useColors();
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{headerShadowVisible: false}}>
      <Stack.Group
        screenOptions={{
          headerLargeTitleEnabled: true,
          // The collapsed header is transparent by default, so before iOS 26 its title would overlap the content.
          headerStyle: {backgroundColor: colors.background},
          // On iOS 26, a background on the expanded header hides the large title.
          headerLargeStyle: {backgroundColor: 'transparent'},
        }}
      >
        <Stack.Screen name="Today" component={TodayScreen} options={{headerRight: () => <TrendsButton />}} />
        <Stack.Screen name="Goals" component={GoalsScreen} options={{headerRight: () => <AddGoalButton />}} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Group>
      <Stack.Screen name="Trends" component={TrendsScreen} />
      <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
      <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} options={{title: 'Activity'}} />
    </Stack.Navigator>
  );
}

import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import type {ReactNode} from 'react';
import {Icon} from '../components/Icon';
import {useColors} from '../hooks/useColors';
import type {TabRoutes} from './routes';
import {TabStack} from './TabStack';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  {name: 'Today', glyph: Sun},
  {name: 'Goals', glyph: Target},
  {name: 'History', glyph: List},
  {name: 'Settings', glyph: Settings},
] as const;

export function TabNavigator(): ReactNode {
  const colors = useColors();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: {backgroundColor: colors.surface},
      }}
    >
      {TABS.map(({name, glyph}) => (
        <Tabs.Screen
          key={name}
          name={`${name}Tab`}
          options={{
            title: name,
            tabBarIcon: ({focused}) => (
              <Icon glyph={glyph} color={focused ? 'accent' : 'secondaryText'} size={24} />
            ),
          }}
        >
          {() => <TabStack initialRouteName={name} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

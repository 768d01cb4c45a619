import {NavigationContainer, useNavigation, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactNode, useState} from 'react';
import {HeaderButton} from '../components/HeaderButton';
import {useQuery} from '../hooks/useQuery';
import {EditActivityScreen} from '../screens/ActivityEditor/EditActivityScreen';
import {LogActivityScreen} from '../screens/ActivityEditor/LogActivityScreen';
import {EditBreakScreen} from '../screens/BreakEditor/EditBreakScreen';
import {NewBreakScreen} from '../screens/BreakEditor/NewBreakScreen';
import {GoalEditorScreen} from '../screens/GoalEditor/GoalEditorScreen';
import {NoteEditorScreen} from '../screens/NoteEditor/NoteEditorScreen';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {ScoreExplanationScreen} from '../screens/ScoreExplanation/ScoreExplanationScreen';
import type {RootRoutes} from './routes';
import {TabNavigator} from './TabNavigator';
import {useLinks} from './useLinks';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootRoutes>();

function CloseButton({label}: {label: 'Cancel' | 'Done'}): ReactNode {
  const navigation = useNavigation();
  return <HeaderButton label={label} isPrimary={label === 'Done'} onPress={() => navigation.goBack()} />;
}

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isOnboarded = useQuery(store => store.getSettings().onboarded);
  useLinks(isReady ? navigationRef : null);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // For 'auto', react-native-screens selects a fixed style and does not observe appearance changes.
          statusBarStyle: theme.dark ? 'light' : 'dark',
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group
              screenOptions={{
                presentation: 'modal',
                headerShown: true,
                headerShadowVisible: false,
                headerTitleAlign: 'center',
              }}
            >
              <Stack.Screen
                name="LogActivity"
                component={LogActivityScreen}
                // The form replaces this button once its defaults have loaded.
                options={{title: 'Log activity', headerLeft: () => <CloseButton label="Cancel" />}}
              />
              <Stack.Screen
                name="EditActivity"
                component={EditActivityScreen}
                options={{title: 'Edit activity'}}
              />
              <Stack.Screen name="NoteEditor" component={NoteEditorScreen} options={{title: 'Note'}} />
              <Stack.Screen
                name="GoalEditor"
                component={GoalEditorScreen}
                options={({route}) => ({title: route.params.goalId ? 'Edit goal' : 'New goal'})}
              />
              <Stack.Screen name="NewBreak" component={NewBreakScreen} options={{title: 'Take a break'}} />
              <Stack.Screen name="EditBreak" component={EditBreakScreen} options={{title: 'Edit break'}} />
              <Stack.Screen
                name="ScoreExplanation"
                component={ScoreExplanationScreen}
                options={{title: 'Your score', headerRight: () => <CloseButton label="Done" />}}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import {type NavigationContainerRef, StackActions} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {useEffect} from 'react';
import {useAppContext} from '../hooks/useAppContext';
import {parseLink} from './parseLink';

/** Opens the launch URL and later URLs. `navigation` is null until the navigator is ready. */
export function useLinks(navigation: NavigationContainerRef<ReactNavigation.RootParamList> | null): void {
  const {store, operatingSystem} = useAppContext();

  useEffect(() => {
    if (!navigation) return;

    const openUrl = (url: string | null): void => {
      if (url === null || !store.getSettings().onboarded) return;
      const target = parseLink(url);
      const route = navigation.getCurrentRoute();
      // A repeated link must not stack a second copy of its form.
      if (
        target.screen === 'LogActivity' &&
        route?.name === target.screen &&
        isEqual(route.params, target.params)
      ) {
        return;
      }
      // An open form keeps what was typed: push leaves it below, and popTo asks before discarding.
      navigation.dispatch(
        target.screen === 'LogActivity'
          ? StackActions.push('LogActivity', target.params)
          : StackActions.popTo('Tabs', {screen: 'TodayTab', params: {screen: 'Today', pop: true}}),
      );
    };

    void operatingSystem.getLaunchUrl().then(openUrl);
    return operatingSystem.subscribeToUrls(openUrl);
  }, [navigation, store, operatingSystem]);
}

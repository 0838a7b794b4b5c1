import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { enableScreens } from 'react-native-screens';
import { useCover } from '../Components/Curtain.js';
import { navigation as text } from '../Strings/navigation.js';
import { useNavigationTheme } from '../Theme/index.js';
import { AppHeader } from './AppHeader.js';
import { linkingFor } from './linking.js';

/** @import { StackNavigationOptions } from '@react-navigation/stack' */
/** @import { Route } from './routes/types.js' */

// Also in a browser, where it takes covered screens out of the page and so out of the tab order.
enableScreens();

const Stack = createStackNavigator();

/** @type {StackNavigationOptions} */
const SCREEN_OPTIONS = {
  headerMode: 'screen',
  cardStyle: { flex: 1 },
  header: ({ options, route, navigation, back }) => (
    <AppHeader
      title={options.title ?? ''}
      large={!back}
      isHelp={route.name === 'Help'}
      onBack={back ? navigation.goBack : undefined}
    />
  ),
};

/**
 * The screens open to someone at one stage, such as signed out. It starts on the first.
 * @param {{ routes: Route[], passing?: boolean, children?: import('react').ReactNode }} props A
 *   `passing` stage leaves the address alone, so that a link still opens in the stage after it.
 */
export function RouteStack({ routes, passing, children }) {
  const linking = useMemo(() => linkingFor(routes), [routes]);
  const cover = useCover();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={passing ? undefined : linking}
      documentTitle={{ formatter: (options) => text.pageTitle(cover?.title ?? options?.title) }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {routes.map(({ name, title, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title, headerShown: name !== 'Tabs' }}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}

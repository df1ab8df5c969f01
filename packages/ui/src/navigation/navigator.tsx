import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useEffect, useMemo, useState, type ReactElement } from 'react';
import { OverlayHost } from '../components/overlay-host';
import { useApp } from '../state/app';
import { useSettings } from '../state/settings';
import { COLORS, type Scheme } from '../theme/colors';
import { SchemeContext } from '../theme/theme';
import { destinationOf } from './destination';
import type { StackRoutes } from './routes';
import { screenLayout } from './screen-layout';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

function themeOf(scheme: Scheme): Theme {
  const { accent, ground, surface, ink, rule } = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: accent,
      background: ground,
      card: surface,
      text: ink,
      border: rule,
      notification: accent,
    },
  };
}

export function Navigator({ launchLink }: { launchLink: string | null }): ReactElement {
  const { atlas, ports } = useApp();
  const { onboarded } = useSettings();
  const scheme = use(SchemeContext);
  const theme = useMemo(() => themeOf(scheme), [scheme]);
  const navigation = useNavigationContainerRef<StackRoutes>();

  const [initialState] = useState(() => {
    if (!onboarded) return { routes: [{ name: 'Onboarding' }] };
    const to = destinationOf(launchLink ?? '', atlas.regions) ?? { name: 'Tabs' };
    return { routes: to.name === 'Tabs' ? [to] : [{ name: 'Tabs' }, to] };
  });

  // Set-up ends, and after a wipe begins again, by the setting alone.
  useEffect(() => {
    const first = navigation.getRootState()?.routes[0].name;
    if (onboarded === (first === 'Tabs')) return;
    const names = onboarded ? ['Tabs', ...(first === 'SetHome' ? ['OfferImport'] : [])] : ['Onboarding'];
    navigation.resetRoot({ routes: names.map((name) => ({ name })) });
  }, [navigation, onboarded]);

  useEffect(() => {
    if (!onboarded) return;
    return ports.system.onLink((link) => {
      const to = destinationOf(link, atlas.regions);
      if (to) navigation.dispatch(StackActions[to.name === 'Tabs' ? 'popTo' : 'push'](to.name, to.params));
    });
  }, [atlas, navigation, onboarded, ports]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={initialState}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
          {Object.entries(SCREENS).map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen as () => ReactElement} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}

import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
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

/** `takeLaunchLink` gives the link that started the app once only, so that recovering from a crash starts afresh. */
export function Navigator({ takeLaunchLink }: { takeLaunchLink(): string | undefined }): ReactElement {
  const app = useApp();
  const { onboarded } = useSettings();
  const [firstScreen] = useState(onboarded ? 'Tabs' : 'Onboarding');
  const scheme = use(SchemeContext);
  const theme = useMemo(() => themeOf(scheme), [scheme]);
  const navigation = useNavigationContainerRef<StackRoutes>();

  function follow(link = ''): void {
    const to = onboarded && destinationOf(link, app.atlas.regions);
    if (to) navigation.dispatch(StackActions[to.name === 'Tabs' ? 'popTo' : 'push'](to.name, to.params));
  }
  const onLink = useEffectEvent(follow);
  useEffect(() => app.ports.system.onLink((link) => onLink(link)), [app]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => follow(takeLaunchLink())}
    >
      <OverlayHost>
        <Stack.Navigator
          initialRouteName={firstScreen}
          screenOptions={{ headerShown: false }}
          screenLayout={screenLayout}
        >
          {Object.entries(SCREENS).map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen as () => ReactElement} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}

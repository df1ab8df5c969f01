import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HistoryScreen } from '../history/history-screen';
import { RecordsScreen } from '../records/records-screen';
import { RegionsScreen } from '../regions/regions-screen';
import { StatsScreen } from '../stats/stats-screen';
import type { TabRoutes } from './routes';
import { screenLayout } from './screen-layout';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(bar) => <TabBar {...bar} />}
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
    >
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Regions" component={RegionsScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
    </Tab.Navigator>
  );
}

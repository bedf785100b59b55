import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Home } from './Home';
import { laterScreen } from './LaterPart';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const LATER_TABS = ['Coach', 'Matches', 'Report', 'Articles'].map((name) => (
  <Tab.Screen key={name} name={name} component={laterScreen(name)} />
));

export const Tabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="Home" component={Home} />
    {LATER_TABS}
  </Tab.Navigator>
);

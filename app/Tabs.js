import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ArticlesTab } from '@/features/articles';
import { CoachTab } from '@/features/coach';
import { MatchesTab } from '@/features/matches';
import { ReportTab } from '@/features/report';
import { Home } from './composedScreens';
import { TabBar } from './TabBar';
import { withPro } from './withPro';

const Tab = createBottomTabNavigator();
const Coach = withPro(() => CoachTab, 'terms.tabs.Coach');
const Matches = withPro(() => MatchesTab, 'terms.tabs.Matches');

export const Tabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="Home" component={Home} />
    <Tab.Screen name="Coach" component={Coach} />
    <Tab.Screen name="Matches" component={Matches} />
    <Tab.Screen name="Report" getComponent={() => ReportTab} />
    <Tab.Screen name="Articles" getComponent={() => ArticlesTab} />
  </Tab.Navigator>
);

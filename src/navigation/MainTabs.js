import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';

import { useTeamDay } from '../components/manage/useTeamDay';
import { hasManagerRole } from '../domain/roles';
import { useTimeZoneReload } from '../hooks/useClockSettings';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useMinuteRefresh } from '../hooks/useMinuteRefresh';
import { HomeScreen } from '../screens/employee/HomeScreen';
import { MyResultsScreen } from '../screens/employee/MyResultsScreen';
import { TimeClockScreen } from '../screens/employee/TimeClockScreen';
import { ManageScreen } from '../screens/manager/ManageScreen';
import { TechRequestsScreen } from '../screens/shared/TechRequestsScreen';
import { selectReturnedCount } from '../store/tasks/taskSelectors';
import { selectAssignedTechRequests } from '../store/techRequests/techRequestSelectors';
import { TabBar } from './TabBar';
import { useReminderNavigation } from './useReminderNavigation';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  const user = useCurrentUser();
  const isManager = hasManagerRole(user);
  const returnedCount = useSelector(selectReturnedCount);
  const assignedRequests = useSelector(selectAssignedTechRequests);
  const { waitingCount } = useTeamDay();
  useTimeZoneReload();
  useMinuteRefresh();
  useReminderNavigation();
  return (
    <Tabs.Navigator
      initialRouteName={user.setup ? 'Manage' : 'Home'}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: 'Tasks', icon: 'clipboard-check-outline', badgeCount: returnedCount }}
      />
      <Tabs.Screen
        name="TimeClock"
        component={TimeClockScreen}
        options={{ title: 'Time clock', icon: 'clock-outline' }}
      />
      <Tabs.Screen
        name="TechRequests"
        component={TechRequestsScreen}
        options={{ title: 'Requests', icon: 'wrench-outline', badgeCount: assignedRequests.length }}
      />
      <Tabs.Screen
        name="MyResults"
        component={MyResultsScreen}
        options={{ title: 'My results', icon: 'chart-line' }}
      />
      {isManager && (
        <Tabs.Screen
          name="Manage"
          component={ManageScreen}
          options={{ title: 'Manage', icon: 'view-grid-outline', badgeCount: waitingCount }}
        />
      )}
    </Tabs.Navigator>
  );
}

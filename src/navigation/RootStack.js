import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetHost } from '../components/ui';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { ResultScreen } from '../screens/employee/ResultScreen';
import { TaskFillScreen } from '../screens/employee/TaskFillScreen';
import { UnsentChangesScreen } from '../screens/employee/UnsentChangesScreen';
import { UserProfileScreen } from '../screens/employee/UserProfileScreen';
import { AssignScreen } from '../screens/manager/AssignScreen';
import { DepartmentsScreen } from '../screens/manager/DepartmentsScreen';
import { NewPersonScreen } from '../screens/manager/NewPersonScreen';
import { PasteListScreen } from '../screens/manager/PasteListScreen';
import { PeopleScreen } from '../screens/manager/PeopleScreen';
import { PersonScreen } from '../screens/manager/PersonScreen';
import { ReviewQueueScreen } from '../screens/manager/ReviewQueueScreen';
import { ScheduleEditorScreen } from '../screens/manager/ScheduleEditorScreen';
import { SchedulesScreen } from '../screens/manager/SchedulesScreen';
import { TeamTasksScreen } from '../screens/manager/TeamTasksScreen';
import { TemplateEditorScreen } from '../screens/manager/TemplateEditorScreen';
import { TemplatePreviewScreen } from '../screens/manager/TemplatePreviewScreen';
import { TemplatesScreen } from '../screens/manager/TemplatesScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const EMPLOYEE_SCREENS = {
  Main: MainTabs,
  TaskFill: TaskFillScreen,
  Result: ResultScreen,
  UserProfile: UserProfileScreen,
  ChangePassword: ChangePasswordScreen,
  UnsentChanges: UnsentChangesScreen,
};

const MANAGER_SCREENS = {
  ...EMPLOYEE_SCREENS,
  ReviewQueue: ReviewQueueScreen,
  TeamTasks: TeamTasksScreen,
  Templates: TemplatesScreen,
  TemplateEditor: TemplateEditorScreen,
  TemplatePreview: TemplatePreviewScreen,
  PasteList: PasteListScreen,
  Assign: AssignScreen,
  Schedules: SchedulesScreen,
  ScheduleEditor: ScheduleEditorScreen,
  People: PeopleScreen,
  NewPerson: NewPersonScreen,
  Person: PersonScreen,
  Departments: DepartmentsScreen,
};

function getScreens({ passwordChangeRequired, role }) {
  if (passwordChangeRequired) {
    return { SetPassword: SetPasswordScreen };
  }
  return role === 'employee' ? EMPLOYEE_SCREENS : MANAGER_SCREENS;
}

function renderScreenLayout({ children }) {
  return <SheetHost>{children}</SheetHost>;
}

export function RootStack() {
  const screens = getScreens(useCurrentUser());
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetHost } from '../components/ui';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { CertificateScreen } from '../screens/employee/CertificateScreen';
import { CountedTasksScreen } from '../screens/employee/CountedTasksScreen';
import { RequestDetailScreen } from '../screens/employee/RequestDetailScreen';
import { RequestEditorScreen } from '../screens/employee/RequestEditorScreen';
import { ResultScreen } from '../screens/employee/ResultScreen';
import { TaskFillScreen } from '../screens/employee/TaskFillScreen';
import { UnsentChangesScreen } from '../screens/employee/UnsentChangesScreen';
import { UserProfileScreen } from '../screens/employee/UserProfileScreen';
import { AssignScreen } from '../screens/manager/AssignScreen';
import { DepartmentsScreen } from '../screens/manager/DepartmentsScreen';
import { EfficiencyScreen } from '../screens/manager/EfficiencyScreen';
import { FormReportScreen } from '../screens/manager/FormReportScreen';
import { NewPersonScreen } from '../screens/manager/NewPersonScreen';
import { PasteListScreen } from '../screens/manager/PasteListScreen';
import { PeopleScreen } from '../screens/manager/PeopleScreen';
import { PersonResultsScreen } from '../screens/manager/PersonResultsScreen';
import { PersonScreen } from '../screens/manager/PersonScreen';
import { PersonShiftsScreen } from '../screens/manager/PersonShiftsScreen';
import { ReviewQueueScreen } from '../screens/manager/ReviewQueueScreen';
import { ScheduleEditorScreen } from '../screens/manager/ScheduleEditorScreen';
import { SchedulesScreen } from '../screens/manager/SchedulesScreen';
import { ShiftEditorScreen } from '../screens/manager/ShiftEditorScreen';
import { TeamShiftsScreen } from '../screens/manager/TeamShiftsScreen';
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
  Certificate: CertificateScreen,
  CountedTasks: CountedTasksScreen,
  RequestEditor: RequestEditorScreen,
  RequestDetail: RequestDetailScreen,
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
  TeamShifts: TeamShiftsScreen,
  PersonShifts: PersonShiftsScreen,
  ShiftEditor: ShiftEditorScreen,
  Efficiency: EfficiencyScreen,
  DepartmentEfficiency: EfficiencyScreen,
  PersonResults: PersonResultsScreen,
  FormReport: FormReportScreen,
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

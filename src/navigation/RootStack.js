import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { InterruptedPickerNotice } from '../components/photos/InterruptedPickerNotice';
import { DoubleTapGuard, SheetHost } from '../components/ui';
import { hasManagerRole } from '../domain/roles';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { UpdateRequiredScreen } from '../screens/auth/UpdateRequiredScreen';
import { SurveyModeScreen } from '../screens/employee/SurveyModeScreen';
import { TaskFillScreen } from '../screens/employee/TaskFillScreen';
import { AssignScreen } from '../screens/manager/AssignScreen';
import { DepartmentsScreen } from '../screens/manager/DepartmentsScreen';
import { EfficiencyScreen } from '../screens/manager/EfficiencyScreen';
import { FormReportScreen } from '../screens/manager/FormReportScreen';
import { NewPersonScreen } from '../screens/manager/NewPersonScreen';
import { NewTemplateScreen } from '../screens/manager/NewTemplateScreen';
import { PasteListScreen } from '../screens/manager/PasteListScreen';
import { PeopleScreen } from '../screens/manager/PeopleScreen';
import { PersonResultsScreen } from '../screens/manager/PersonResultsScreen';
import { PersonScreen } from '../screens/manager/PersonScreen';
import { PersonShiftsScreen } from '../screens/manager/PersonShiftsScreen';
import { RecordsScreen } from '../screens/manager/RecordsScreen';
import { RecurrenceRuleEditorScreen } from '../screens/manager/RecurrenceRuleEditorScreen';
import { RecurrenceRulesScreen } from '../screens/manager/RecurrenceRulesScreen';
import { ReviewQueueScreen } from '../screens/manager/ReviewQueueScreen';
import { ShiftEditorScreen } from '../screens/manager/ShiftEditorScreen';
import { TeamShiftsScreen } from '../screens/manager/TeamShiftsScreen';
import { TeamTasksScreen } from '../screens/manager/TeamTasksScreen';
import { TemplateEditorScreen } from '../screens/manager/TemplateEditorScreen';
import { TemplatePreviewScreen } from '../screens/manager/TemplatePreviewScreen';
import { TemplatesScreen } from '../screens/manager/TemplatesScreen';
import { WaitingTechRequestsScreen } from '../screens/manager/WaitingTechRequestsScreen';
import { CertificateScreen } from '../screens/shared/CertificateScreen';
import { CountedTasksScreen } from '../screens/shared/CountedTasksScreen';
import { ResultScreen } from '../screens/shared/ResultScreen';
import { ShiftScreen } from '../screens/shared/ShiftScreen';
import { TechRequestDetailScreen } from '../screens/shared/TechRequestDetailScreen';
import { TechRequestEditorScreen } from '../screens/shared/TechRequestEditorScreen';
import { TechRequestNoteScreen } from '../screens/shared/TechRequestNoteScreen';
import { UnsentChangesScreen } from '../screens/shared/UnsentChangesScreen';
import { UserProfileScreen } from '../screens/shared/UserProfileScreen';
import { selectSurveyMode } from '../store/device/deviceSlice';
import { selectIsUpdateRequired } from '../store/sync/syncSlice';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const EMPLOYEE_SCREENS = {
  Main: MainTabs,
  TaskFill: TaskFillScreen,
  Result: ResultScreen,
  Certificate: CertificateScreen,
  CountedTasks: CountedTasksScreen,
  Shift: ShiftScreen,
  TechRequestEditor: TechRequestEditorScreen,
  TechRequestDetail: TechRequestDetailScreen,
  TechRequestNote: TechRequestNoteScreen,
  UserProfile: UserProfileScreen,
  ChangePassword: ChangePasswordScreen,
  UnsentChanges: UnsentChangesScreen,
};

const MANAGER_SCREENS = {
  ...EMPLOYEE_SCREENS,
  ReviewQueue: ReviewQueueScreen,
  TeamTasks: TeamTasksScreen,
  WaitingTechRequests: WaitingTechRequestsScreen,
  Templates: TemplatesScreen,
  NewTemplate: NewTemplateScreen,
  TemplateEditor: TemplateEditorScreen,
  TemplatePreview: TemplatePreviewScreen,
  PasteList: PasteListScreen,
  Assign: AssignScreen,
  RecurrenceRules: RecurrenceRulesScreen,
  RecurrenceRuleEditor: RecurrenceRuleEditorScreen,
  TeamShifts: TeamShiftsScreen,
  PersonShifts: PersonShiftsScreen,
  ShiftEditor: ShiftEditorScreen,
  Efficiency: EfficiencyScreen,
  DepartmentEfficiency: EfficiencyScreen,
  PersonResults: PersonResultsScreen,
  Records: RecordsScreen,
  FormReport: FormReportScreen,
  People: PeopleScreen,
  NewPerson: NewPersonScreen,
  Person: PersonScreen,
  Departments: DepartmentsScreen,
};

function getScreens(user, { isUpdateRequired, isSurveyMode }) {
  if (isSurveyMode) {
    return { SurveyMode: SurveyModeScreen };
  }
  if (isUpdateRequired) {
    return { UpdateRequired: UpdateRequiredScreen };
  }
  if (user.passwordChangeRequired) {
    return { SetPassword: SetPasswordScreen };
  }
  return hasManagerRole(user) ? MANAGER_SCREENS : EMPLOYEE_SCREENS;
}

function renderScreenLayout({ children }) {
  return (
    <SheetHost>
      {children}
      <InterruptedPickerNotice />
    </SheetHost>
  );
}

function renderStackLayout({ children, state }) {
  return (
    <>
      {children}
      <DoubleTapGuard key={state.routes[state.index].key} />
    </>
  );
}

// Android leaves the keyboard open if its input unmounts while it has the focus.
const SCREEN_LISTENERS = { beforeRemove: () => Keyboard.dismiss(), blur: () => Keyboard.dismiss() };

export function RootStack() {
  const screens = getScreens(useCurrentUser(), {
    isUpdateRequired: useSelector(selectIsUpdateRequired),
    isSurveyMode: Boolean(useSelector(selectSurveyMode)),
  });
  return (
    <Stack.Navigator
      layout={renderStackLayout}
      screenLayout={renderScreenLayout}
      screenListeners={SCREEN_LISTENERS}
      screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useOpenSheet } from '../../hooks/contexts';
import { startForm } from '../../store/tasks/onDemandThunks';
import { convertToTemplateOption } from '../template/templateLabels';
import { FloatingButton, MenuSheet } from '../ui';

export function StartFormButton({ templates }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

  function chooseForm() {
    const actions = templates.map(template => {
      const { value, ...option } = convertToTemplateOption(template);
      return {
        ...option,
        hasChevron: true,
        onPress: () => navigation.navigate('TaskFill', { taskId: dispatch(startForm(template)) }),
      };
    });
    openSheet(MenuSheet, { title: 'Start a form', actions });
  }

  return <FloatingButton label="Start a form" onPress={chooseForm} />;
}

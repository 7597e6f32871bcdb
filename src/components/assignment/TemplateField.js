import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useOpenSheet } from '../../hooks/contexts';
import { selectPublishedTemplates, selectTemplate } from '../../store/directory/directorySelectors';
import { convertToTemplateOption } from '../template/templateLabels';
import { IconTile, ListRow, ListSection, OptionListSheet } from '../ui';

export function TemplateField({ value, error, isFixed, onChange }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const options = useSelector(selectPublishedTemplates).map(convertToTemplateOption);
  const template = useSelector(state => selectTemplate(state, value));
  const placeholder = {
    label: options.length > 0 ? 'Choose a template' : 'Publish a template first',
    leading: <IconTile icon="clipboard-outline" color="neutral" />,
  };
  const { label, subtitle, leading } = template ? convertToTemplateOption(template) : placeholder;

  function handlePress() {
    if (options.length > 0) {
      openSheet(OptionListSheet, {
        title: 'Choose a template',
        options,
        value,
        isSearchable: true,
        onSelect: onChange,
      });
    } else {
      navigation.navigate('Templates');
    }
  }

  return (
    <ListSection error={error}>
      <ListRow
        title={label}
        subtitle={subtitle}
        leading={leading}
        onPress={isFixed ? undefined : handlePress}
      />
    </ListSection>
  );
}

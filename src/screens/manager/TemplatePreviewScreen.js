import { useMemo, useState } from 'react';

import { SurveyQuestions } from '../../components/survey/SurveyQuestions';
import { FormItem } from '../../components/taskForm/FormItem';
import { FormItemList } from '../../components/taskForm/FormItemList';
import { FormProgress } from '../../components/taskForm/FormProgress';
import { useTemplateDraft } from '../../components/template/useTemplateDraft';
import { AppButton, ScreenLayout, SectionHeading, StackHeader } from '../../components/ui';
import { FORM_TYPES } from '../../domain/formTypes';
import { hideAnswerKey } from '../../domain/items';
import { getDraftContent } from '../../domain/templateDrafts';
import { pairVisibleAnswers } from '../../domain/visibility';
import { formatSectionName } from '../../utils/formatAnswers';
import { showMessage } from '../../utils/showMessage';

export function TemplatePreviewScreen({ navigation, route }) {
  const { draft } = useTemplateDraft(route.params);
  const { isExamination, collectsResponses } = FORM_TYPES[draft.settings.type];
  const items = useMemo(
    () => getDraftContent(draft).items.map(item => (isExamination ? hideAnswerKey(item) : item)),
    [draft, isExamination],
  );
  const [answers, setAnswers] = useState({});

  const pairs = pairVisibleAnswers(items, Object.values(answers));

  function renderItem(item) {
    const { answer, number } = pairs.find(pair => pair.item === item);
    return (
      <FormItem
        item={item}
        answer={answer}
        number={number}
        onChange={fields =>
          setAnswers({ ...answers, [item.id]: { ...answer, ...fields, itemId: item.id } })
        }
        onAddPhoto={() => showMessage('In a real task, this opens the camera or the gallery.')}
      />
    );
  }

  if (collectsResponses) {
    return (
      <SurveyQuestions
        items={items}
        isAnonymous
        onFinish={() => navigation.goBack()}
        onExit={() => navigation.goBack()}
      />
    );
  }
  return (
    <ScreenLayout
      header={
        <StackHeader title={draft.settings.name || 'New template'} subtitle="Preview · Not saved" />
      }
      toolbar={<FormProgress items={items} answers={Object.values(answers)} />}
      footer={<AppButton label="Close preview" variant="secondary" onPress={navigation.goBack} />}>
      <FormItemList
        items={pairs.map(({ item }) => item)}
        renderHeading={section => <SectionHeading title={formatSectionName(section.name)} />}
        renderItem={renderItem}
      />
    </ScreenLayout>
  );
}

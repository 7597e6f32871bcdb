import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { EMPTY_ANSWER } from '../../domain/answers';
import { findAnswerError } from '../../domain/answerValidation';
import { listVisibleItems } from '../../domain/visibility';
import { selectOrganisation } from '../../store/account/accountSlice';
import { AnswerControl } from '../answers/AnswerControl';
import { ItemActions } from '../taskForm/ItemActions';
import { AppButton, AppText, DetailText, EqualColumns, InlineAlert } from '../ui';
import { CustomerLayout } from './CustomerLayout';

/** One question a page. `onFinish` receives the changed answer fields by item id. */
export function SurveyQuestions({ items: allItems, isAnonymous, onFinish, onExit }) {
  const organisation = useSelector(selectOrganisation);
  const [index, setIndex] = useState(0);
  const [fieldsByItemId, setFieldsByItemId] = useState({});
  const [blockedIndex, setBlockedIndex] = useState(null);
  const answers = Object.entries(fieldsByItemId).map(([itemId, fields]) => ({
    ...EMPTY_ANSWER,
    itemId,
    ...fields,
  }));
  const items = listVisibleItems(allItems, answers);
  const item = items[index];
  const answer = { ...EMPTY_ANSWER, ...fieldsByItemId[item.id] };
  const errorCode = findAnswerError(item, answer, {});
  const isLast = index === items.length - 1;
  const changeAnswer = fields =>
    setFieldsByItemId({ ...fieldsByItemId, [item.id]: { ...fieldsByItemId[item.id], ...fields } });

  function showPreviousPage() {
    Keyboard.dismiss();
    setIndex(index - 1);
  }

  function advancePage() {
    Keyboard.dismiss();
    if (errorCode) {
      setBlockedIndex(index);
    } else if (isLast) {
      onFinish(fieldsByItemId);
    } else {
      setIndex(index + 1);
    }
  }

  const footer = (
    <>
      {isAnonymous && (
        <InlineAlert color="neutral" icon="incognito" message="Your answers are anonymous" />
      )}
      <EqualColumns>
        {index > 0 && <AppButton label="Back" variant="secondary" onPress={showPreviousPage} />}
        <AppButton label={isLast ? 'Finish' : 'Next'} onPress={advancePage} />
      </EqualColumns>
    </>
  );
  return (
    <CustomerLayout pageNumber={index + 1} pageCount={items.length} footer={footer} onExit={onExit}>
      <DetailText align="center">{organisation?.name}</DetailText>
      <AppText variant="headline" role="heading" align="center">
        {item.text}
      </AppText>
      {item.instructions !== '' && <DetailText align="center">{item.instructions}</DetailText>}
      <AnswerControl
        item={item}
        answer={answer}
        showsVerdict={false}
        hasError={blockedIndex === index}
        onChange={changeAnswer}
      />
      <ItemActions
        item={item}
        answer={answer}
        notApplicableLabel="This does not apply"
        onChange={changeAnswer}
      />
      {blockedIndex === index && errorCode === 'required' && (
        <InlineAlert message="Please answer this question to continue." />
      )}
    </CustomerLayout>
  );
}

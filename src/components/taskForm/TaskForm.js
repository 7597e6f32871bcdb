import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { groupBySection } from '../../domain/sections';
import { useOpenSheet } from '../../hooks/contexts';
import { selectVisibleItems } from '../../store/tasks/taskSelectors';
import { formatCount } from '../../utils/formatNumbers';
import { showMessage } from '../../utils/showMessage';
import { IconAction, ScreenLayout } from '../ui';
import { FormItemList } from './FormItemList';
import { OnDemandSettings } from './OnDemandSettings';
import { SectionJumpSheet } from './SectionJumpSheet';
import { TaskAlerts } from './TaskAlerts';
import { TaskFormFooter } from './TaskFormFooter';
import { TaskFormHeader } from './TaskFormHeader';
import { TaskItem } from './TaskItem';
import { TaskProgress } from './TaskProgress';
import { TaskSectionHeading } from './TaskSectionHeading';

/** `task` comes from useTaskMetadata: each child selects the answers that it shows. */
export function TaskForm({ task, template }) {
  const openSheet = useOpenSheet();
  const listRef = useRef(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const items = useSelector(state => selectVisibleItems(state, task.id), shallowEqual);
  const sections = groupBySection(items);

  function openSectionList() {
    openSheet(SectionJumpSheet, {
      taskId: task.id,
      sections,
      onSelect: name => listRef.current.scrollToSection(name),
    });
  }

  function showInvalidItems(itemIds) {
    Keyboard.dismiss();
    setShowsErrors(true);
    showMessage(
      `${formatCount(itemIds.length, 'item needs', 'items need')} your attention`,
      'error',
    );
    listRef.current.scrollToItem(itemIds[0]);
  }

  return (
    <ScreenLayout
      header={
        <TaskFormHeader
          task={task}
          action={
            sections.length > 1 && (
              <IconAction
                icon="format-list-bulleted"
                label="Go to section"
                onPress={openSectionList}
              />
            )
          }
        />
      }
      toolbar={<TaskProgress taskId={task.id} items={template.items} />}
      footer={<TaskFormFooter task={task} onBlocked={showInvalidItems} />}>
      <FormItemList
        ref={listRef}
        items={items}
        header={
          <>
            <TaskAlerts task={task} items={template.items} />
            {task.origin === 'on_demand' && !task.submittedAt && <OnDemandSettings task={task} />}
          </>
        }
        renderHeading={section => <TaskSectionHeading taskId={task.id} section={section} />}
        renderItem={item => <TaskItem taskId={task.id} item={item} showsErrors={showsErrors} />}
      />
    </ScreenLayout>
  );
}

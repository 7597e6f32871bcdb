import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { IconTile, ListRow, ListSection, SummaryCard } from '../ui';

/** `setup` is the current user's field of that name. */
export function SetupSteps({ setup }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const steps = [
    {
      isDone: setup.hasPeople,
      title: 'Add your team',
      subtitle: 'Give each person a login',
      screenName: 'People',
    },
    {
      isDone: setup.hasTemplate,
      title: 'Create a checklist',
      subtitle: 'Use an example, or paste your own',
      screenName: 'NewTemplate',
    },
    {
      isDone: setup.hasAssignment,
      title: 'Put it on a schedule',
      subtitle: 'Choose who does it, and when',
      screenName: 'Assign',
    },
  ];
  return (
    <>
      <SummaryCard
        caption={`Welcome, ${user.displayName}`}
        headline="Set up in three steps"
        fraction={steps.filter(({ isDone }) => isDone).length / steps.length}
      />
      <ListSection>
        {steps.map(({ isDone, title, subtitle, screenName }, index) => (
          <ListRow
            key={title}
            title={title}
            subtitle={isDone ? 'Done' : subtitle}
            leading={
              <IconTile
                icon={isDone ? 'check' : `numeric-${index + 1}`}
                color={isDone ? 'success' : 'primary'}
                isRound
              />
            }
            onPress={() => navigation.navigate(screenName)}
          />
        ))}
      </ListSection>
    </>
  );
}

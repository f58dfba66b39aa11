import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Check } from 'react-native-feather/icons/Check';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { UserPlus } from 'react-native-feather/icons/UserPlus';
import { useSetupGuide } from '../../hooks/members/useSetupGuide';
import { Badge } from '../ui/Badge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';

/** The first steps of a new organisation. An active site exists, so the first is always done. */
export function SetupGuide(): ReactElement | null {
  const navigation = useNavigation();
  const guide = useSetupGuide();
  if (!guide) {
    return null;
  }
  const steps = [
    {
      icon: MapPin,
      title: 'Add a site',
      subtitle: 'Where your team clocks in',
      isDone: true,
    },
    {
      icon: Clipboard,
      title: 'Create a checklist',
      subtitle: 'What must be checked each day',
      isDone: guide.hasTemplate,
      open: () => navigation.navigate('TemplateEditor', {}),
    },
    {
      icon: UserPlus,
      title: 'Invite people',
      subtitle: 'They join with a code sent by email',
      isDone: guide.hasInvited,
      open: () => navigation.navigate('NewInvite'),
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <Section title="Get set up" action={{ label: 'Hide', onPress: guide.hide }}>
      <ProgressBar
        label={`${doneCount} of ${steps.length} steps done`}
        fraction={doneCount / steps.length}
        tone="success"
      />
      <ListGroup>
        {steps.map(({ isDone, open, ...step }) =>
          isDone ? (
            <ListRow
              key={step.title}
              title={step.title}
              icon={Check}
              tone="success"
              accessory={<Badge label="Done" tone="success" />}
            />
          ) : (
            <ListRow key={step.title} {...step} onPress={open} />
          ),
        )}
      </ListGroup>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { Smartphone } from 'react-native-feather/icons/Smartphone';
import { User } from 'react-native-feather/icons/User';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function DeletionEffects(): ReactElement {
  return (
    <>
      <Section title="What is deleted">
        <ListGroup>
          <ListRow
            icon={User}
            tone="danger"
            title="Your name, email and sign-in"
            subtitle="Your name may stay in notes that people typed"
          />
          <ListRow icon={Edit3} tone="danger" title="Your signatures" />
          <ListRow
            icon={MapPin}
            tone="danger"
            title="Your locations and reasons"
            subtitle="On clock-ins, checklists and tasks"
          />
          <ListRow
            icon={Smartphone}
            tone="danger"
            title="The copy on this phone"
            subtitle="When it next connects, if signed in"
          />
        </ListGroup>
      </Section>
      <Section title="What your organisations keep">
        <ListGroup>
          <ListRow
            icon={Clipboard}
            tone="neutral"
            title="Hours, answers, notes and photos"
            subtitle="Shown under “Former member”"
          />
        </ListGroup>
      </Section>
    </>
  );
}

import type { ReactElement } from 'react';
import { Info } from 'react-native-feather/icons/Info';
import { NotificationAccessNotice } from '../../components/notifications/NotificationAccessNotice';
import { PREFERENCE_SECTIONS } from '../../components/notifications/preferenceSections';
import { Banner } from '../../components/ui/Banner';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { listMutedKinds } from '../../database/queries/notifications';
import { isManager } from '../../domain/permissions';
import { useInputSaver } from '../../hooks/app/useInputSaver';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { usePermission } from '../../hooks/app/usePermission';
import { useAppSelector } from '../../hooks/app/useStore';
import { useUserServices } from '../../hooks/app/useUserServices';
import { toggleNotificationKinds } from '../../services/notifications/inbox';

export function NotificationSettingsScreen(): ReactElement {
  const { database } = useUserServices();
  const permission = usePermission('notifications');
  const mutedKinds = useLiveQuery(listMutedKinds);
  const managesAnySite = useAppSelector(state => state.account.me?.memberships.some(isManager));
  const saveInput = useInputSaver();
  const header = <ScreenHeader title="Notification settings" />;
  if (!mutedKinds) {
    return <Screen header={header} />;
  }

  const sections = PREFERENCE_SECTIONS.filter(section => managesAnySite || !section.isForManagers);
  return (
    <Screen header={header}>
      <NotificationAccessNotice permission={permission} />
      {sections.map(section => (
        <Section key={section.title} title={section.title}>
          <ListGroup>
            {section.switches.map(({ title, subtitle, kinds }) => (
              <SwitchRow
                key={title}
                title={title}
                subtitle={subtitle}
                value={!kinds.some(kind => mutedKinds.includes(kind))}
                onChange={() => void saveInput(() => toggleNotificationKinds(database, kinds))}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      <Banner
        icon={Info}
        message="These apply to all your phones and organisations. Updates that you switch off still appear behind the bell, without an alert."
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { Bell, Briefcase, Server } from 'react-native-feather';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { MyHoursLink } from '../../components/timesheets/MyHoursLink';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { Typography } from '../../components/ui/Typography';
import { ROLE_LABELS } from '../../domain/permissions';
import { formatServerUrl } from '../../domain/serverUrl';
import { useAppSelector } from '../../hooks/app/useStore';
import { WorkspaceContext } from '../../hooks/sites/useWorkspace';
import { joinDetails } from '../../utils/text';

export function ProfileScreen(): ReactElement | null {
  const navigation = useNavigation();
  const { me, serverUrl } = useAppSelector(state => state.account);
  const workspace = useContext(WorkspaceContext);
  if (!me) {
    return null;
  }

  return (
    <Screen header={<ScreenHeader title="Profile" />}>
      <Card>
        <Row gap="lg">
          <Avatar name={me.displayName} size={56} />
          <Column gap="none" grow>
            <Typography variant="heading">{me.displayName}</Typography>
            <Typography color="textMuted">{me.email}</Typography>
          </Column>
        </Row>
      </Card>
      {workspace && <MyHoursLink />}
      {me.memberships.length > 0 && (
        <Section title={me.memberships.length > 1 ? 'Switch organisation' : 'Organisation'}>
          <ListGroup>
            {me.memberships.map(({ orgId, orgName, role }) => {
              const isCurrent = orgId === workspace?.org.id;
              return (
                <ListRow
                  key={orgId}
                  icon={Briefcase}
                  title={orgName}
                  subtitle={joinDetails(ROLE_LABELS[role], isCurrent && workspace.site.name)}
                  trailing={isCurrent ? <Badge label="Current" tone="success" /> : undefined}
                  onPress={() => navigation.navigate('SitePicker', { orgId })}
                />
              );
            })}
          </ListGroup>
        </Section>
      )}
      <Section title="Account">
        <ListGroup>
          <ListRow
            icon={Bell}
            title="Notifications"
            subtitle="Choose your alerts and reminders"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon={Server}
            tone="neutral"
            title="Server"
            subtitle={formatServerUrl(serverUrl)}
          />
        </ListGroup>
        <SignOutButton />
      </Section>
    </Screen>
  );
}

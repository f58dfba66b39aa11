import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { MapPin } from 'react-native-feather/icons/MapPin';
import type { Site } from '../../database/schema/organisation';
import { useDoubleTapGuard } from '../../hooks/app/useDoubleTapGuard';
import { useAppSelector } from '../../hooks/app/useStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface ClockOutLayoutProps {
  site: Site;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

export function ClockOutLayout({
  site,
  isSubmitting,
  onSubmit,
  children,
}: ClockOutLayoutProps): ReactElement {
  const activeSiteId = useAppSelector(state => state.workspace.siteId);
  const isDisabled = useDoubleTapGuard(useIsFocused());
  return (
    <Screen
      header={<ScreenHeader title="Clock out" />}
      footer={
        <Button
          label="Hand over and clock out"
          arrow
          disabled={isDisabled}
          loading={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      {site.id !== activeSiteId && (
        <Banner icon={MapPin} message={`This ends your shift at ${site.name}.`} />
      )}
      {children}
    </Screen>
  );
}

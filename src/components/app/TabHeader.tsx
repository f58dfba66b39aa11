import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronDown } from 'react-native-feather/icons/ChevronDown';
import { useAppSelector } from '../../hooks/app/useStore';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { sizes, spacing } from '../../styles/metrics';
import { NotificationBell } from '../notifications/NotificationBell';
import { SyncBadge } from '../sync/SyncBadge';
import { Avatar } from '../ui/Avatar';
import { HeaderBar } from '../ui/HeaderBar';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface TabHeaderProps {
  /** Content that stays fixed under the bar, such as a segmented control. */
  children?: ReactNode;
}

const MAX_HEADER_FONT_SCALE = 1.3;

export function TabHeader({ children }: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { org, site, member } = useWorkspace();
  // A toast would cover all but the first letters of the names.
  const hasToast = useAppSelector(state => state.toast.current !== null);
  return (
    <HeaderBar accessory={children}>
      <Touchable
        aria-label={`Switch site: ${site.name}, ${org.name}`}
        onPress={() => navigation.navigate('SitePicker')}
        style={[styles.siteButton, hasToast && styles.transparent]}
      >
        <Typography
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {org.name}
        </Typography>
        <Row gap="xs">
          <Typography
            variant="button"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.siteName}
          >
            {site.name}
          </Typography>
          <Icon source={ChevronDown} size={16} />
        </Row>
      </Touchable>
      <SyncBadge />
      <NotificationBell />
      <Touchable
        aria-label="Profile"
        onPress={() => navigation.navigate('Profile')}
        style={styles.avatarButton}
      >
        <Avatar name={member.displayName} size={36} />
      </Touchable>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  siteButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  transparent: { opacity: 0 },
  siteName: { flexShrink: 1 },
  avatarButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.xs,
  },
});

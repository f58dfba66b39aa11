import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bell } from 'react-native-feather/icons/Bell';
import { countUnreadNotifications } from '../../database/queries/notifications';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const MAX_SHOWN_COUNT = 9;

export function NotificationBell(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useLiveQuery(countUnreadNotifications) ?? 0;
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
      style={styles.button}
    >
      <Icon source={Bell} size={22} color="text" />
      {unreadCount > 0 && (
        <View style={styles.count}>
          <Typography
            variant="badge"
            color="surface"
            maxFontSizeMultiplier={1}
            style={styles.countText}
          >
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    // The target overlaps its neighbours' padding, which leaves room for the site's name at 320 pt.
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      marginHorizontal: -spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
    },
    count: {
      position: 'absolute',
      top: 2,
      left: sizes.touchTarget / 2 + 1,
      minWidth: 18,
      alignItems: 'center',
      paddingHorizontal: 2,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.danger,
    },
    countText: { fontSize: 10, lineHeight: 14 },
  }),
);

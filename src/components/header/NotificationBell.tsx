import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnreadCount } from '../../hooks/notification/useNotifications';
import { colors, fonts, MAX_COMPACT_FONT_SCALE, radius, spacing } from '../../theme';
import { formatUnreadCount } from '../../utils/notifications';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';

export function NotificationBell(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const countText = formatUnreadCount(unreadCount);
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Notifications, ${countText} unread` : 'Notifications'}
        color={colors.textInverse}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            color={colors.textInverse}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.count}
          >
            {countText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.textInverse,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  count: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 16 },
});

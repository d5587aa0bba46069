import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackButton } from './BackButton';
import { GradientHeader } from './GradientHeader';
import { NotificationBell } from './NotificationBell';
import { useCurrentUser } from '../../context/UserContext';
import { useIsInsideTabs } from '../../hooks/layout/useBottomInset';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, MAX_FONT_SCALE, spacing } from '../../theme';
import { formatGreeting } from '../../utils/dates';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { useCompactFontScale } from '../display/useCompactFontScale';
import { Column, Row } from '../layout/Stack';

type Props = {
  title: string;
  /** On a tab, defaults to the user's company or a greeting. */
  overline?: string;
  actions?: ReactNode;
  children?: ReactNode;
};

/** The header of a top-level list. It shows the bell and avatar on a tab, otherwise a back button. */
export function ListHeader({ title, overline, actions, children }: Props): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isTab = useIsInsideTabs();
  const compactFontScale = useCompactFontScale();
  const maxFontScale = isTab ? compactFontScale : MAX_FONT_SCALE;
  const isNarrow = useIsNarrowScreen();
  // Three buttons leave no room for the greeting on a narrow screen.
  const greeting = isNarrow && actions ? user.name : formatGreeting(user.name);
  const overlineText = overline ?? (isTab ? (user.customerName ?? greeting) : '');
  return (
    <GradientHeader>
      <Row gap={0} style={styles.titleRow}>
        {!isTab && <BackButton color={colors.textInverse} />}
        <Column gap={0} isFlexible>
          {!!overlineText && (
            <AppText
              variant="bodySmall"
              color={colors.textInverse}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
            >
              {overlineText}
            </AppText>
          )}
          <AppText
            variant={isTab ? 'display' : 'title'}
            role="heading"
            color={colors.textInverse}
            numberOfLines={isTab ? 1 : undefined}
            adjustsFontSizeToFit={isTab}
            maxFontSizeMultiplier={maxFontScale}
          >
            {title}
          </AppText>
        </Column>
        {actions}
        {isTab && <NotificationBell />}
        {isTab && (
          <Touchable
            aria-label="Open profile"
            onPress={() => navigation.navigate('Profile')}
            style={styles.avatar}
          >
            <Avatar name={user.name || user.authSubject} />
          </Touchable>
        )}
      </Row>
      {children}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginTop: spacing.sm, marginRight: -spacing.xs },
  avatar: { padding: spacing.xs },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsInsideTabs } from '../../hooks/layout/useBottomInset';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, spacing } from '../../theme';
import type { User } from '../../types/api';
import { ROLE_LABELS } from '../../utils/roles';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { BackButton } from '../header/BackButton';
import { GradientHeader } from '../header/GradientHeader';
import { Column, Row } from '../layout/Stack';

export function ProfileHeader({ user }: { user: User }): ReactNode {
  const navigation = useNavigation();
  const isTab = useIsInsideTabs();
  const isNarrow = useIsNarrowScreen();
  return (
    <GradientHeader>
      <Row gap={0} style={styles.row}>
        {!isTab && <BackButton color={colors.textInverse} />}
        <Avatar name={user.name || user.authSubject} size={isNarrow ? 48 : 64} />
        <Column gap={0} isFlexible style={styles.identity}>
          <AppText
            variant={isNarrow ? 'heading' : 'title'}
            role="heading"
            color={colors.textInverse}
            numberOfLines={3}
          >
            {user.name || 'Your profile'}
          </AppText>
          <AppText variant="bodySmall" color={colors.textInverse}>
            {ROLE_LABELS[user.role]}
          </AppText>
        </Column>
        <IconButton
          icon="create-outline"
          label="Edit profile"
          color={colors.textInverse}
          onPress={() => navigation.navigate('ProfileForm')}
        />
      </Row>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.lg, marginRight: -spacing.md },
  identity: { marginLeft: spacing.md },
});

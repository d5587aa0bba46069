import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { RowCard } from '../../components/display/Card';
import { DetailRow } from '../../components/display/DetailRow';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { useCurrentUser } from '../../context/UserContext';
import { useSignOut } from '../../hooks/session/useSignOut';
import { colors } from '../../theme';
import { formatMobile } from '../../utils/mobile';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [signOut, isSigningOut] = useSignOut();
  const companyName = user.customerName ?? user.companyName;
  const worksOffline = user.role === 'service_engineer' || user.role === 'sales_engineer';
  return (
    <Screen header={<ProfileHeader user={user} />}>
      <ScrollContent>
        <RowCard>
          <DetailRow label="Sign-in email" value={user.authSubject} />
          {!!user.mobile && <DetailRow label="Mobile" value={formatMobile(user.mobile)} />}
          {!!companyName && <DetailRow label="Company" value={companyName} />}
        </RowCard>
        {worksOffline && (
          <RowCard>
            <ListRow
              leading={<IconTile icon="cloud-upload" />}
              title="Uploads"
              subtitle="Work waiting to be sent"
              onPress={() => navigation.navigate('Uploads')}
            />
          </RowCard>
        )}
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="secondary"
          isLoading={isSigningOut}
          onPress={signOut}
        />
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={styles.version}
        >{`Plenum ${Constants.expoConfig?.version ?? ''}`}</AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});

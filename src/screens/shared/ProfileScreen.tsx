import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { DealerCard } from '../../components/dealer/DealerCard';
import { AppText } from '../../components/display/AppText';
import { RowCard } from '../../components/display/Card';
import { DetailRow } from '../../components/display/DetailRow';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmailSettingCard } from '../../components/profile/EmailSettingCard';
import { LinkStatusCard } from '../../components/profile/LinkStatusCard';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { useCurrentUser } from '../../context/UserContext';
import { useAccountDeletion, useProfileRefresh } from '../../hooks/session/useProfile';
import { useSignOut } from '../../hooks/session/useSignOut';
import { colors } from '../../theme';
import { formatMobile } from '../../utils/mobile';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [signOut, isSigningOut] = useSignOut();
  const [deleteAccount, isDeleting] = useAccountDeletion();
  const refreshProfile = useProfileRefresh();
  const companyName = user.customerName ?? user.companyName;
  const worksOffline = user.role === 'service_engineer' || user.role === 'sales_engineer';
  const hasProductsRow = user.role === 'customer' || user.role === 'sales_engineer';
  const canDeleteAccount = user.role === 'visitor' || user.role === 'customer';
  return (
    <Screen header={<ProfileHeader user={user} />}>
      <ScrollContent onRefresh={refreshProfile}>
        <LinkStatusCard user={user} />
        <RowCard>
          <DetailRow label="Sign-in email" value={user.authSubject} />
          {!!user.mobile && <DetailRow label="Mobile" value={formatMobile(user.mobile)} />}
          {!!companyName && <DetailRow label="Company" value={companyName} />}
          {!!user.email && <DetailRow label="Contact email" value={user.email} />}
        </RowCard>
        {hasProductsRow && (
          <RowCard>
            <ListRow
              leading={<IconTile icon="grid" />}
              title="Products"
              subtitle="Models and specifications"
              onPress={() => navigation.navigate('ProductList')}
            />
          </RowCard>
        )}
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
        <EmailSettingCard />
        <DealerCard />
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="secondary"
          isLoading={isSigningOut}
          onPress={signOut}
        />
        {canDeleteAccount && (
          <Button
            label="Delete account"
            icon="trash-outline"
            variant="dangerSecondary"
            isLoading={isDeleting}
            onPress={deleteAccount}
          />
        )}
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

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/controls/Button';
import { RowCard } from '../../components/display/Card';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FocusedStatusBar } from '../../components/header/FocusedStatusBar';
import { Screen } from '../../components/layout/Screen';
import { useCurrentUser } from '../../context/UserContext';
import { setLinkNoticeVisible } from '../../context/sessionStore';
import { spacing } from '../../theme';

export function LinkedScreen(): ReactNode {
  const { customerName, isLinkConfirmed } = useCurrentUser();
  const { top } = useSafeAreaInsets();
  return (
    <Screen
      header={<FocusedStatusBar style="dark" />}
      footer={
        <Button label="View equipment" isFlexible onPress={() => setLinkNoticeVisible(false)} />
      }
    >
      <ScrollView style={{ marginTop: top }} contentContainerStyle={styles.content}>
        <EmptyState
          icon="checkmark"
          tone="success"
          title={`Linked to ${customerName}`}
          message="We found your number among your company's contacts."
        />
        <RowCard>
          <ListRow
            leading={<IconTile icon="cube" />}
            title="Equipment"
            subtitle="Status and next service of each unit"
          />
          <ListRow
            leading={<IconTile icon="chatbubbles" />}
            title="Queries"
            subtitle="Ask a question or request a visit"
          />
          {isLinkConfirmed ? (
            <ListRow
              leading={<IconTile icon="document-text" />}
              title="Service reports"
              subtitle="The signed record of every visit"
            />
          ) : (
            <ListRow
              leading={<IconTile icon="hourglass" tone="warning" />}
              title="Service reports"
              subtitle="After a coordinator confirms you"
            />
          )}
        </RowCard>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter },
});

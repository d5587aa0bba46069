import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { OutcomeScreen } from '../../components/feedback/OutcomeScreen';
import { useCurrentUser } from '../../context/UserContext';
import { setLinkNoticeVisible } from '../../context/sessionStore';

export function LinkedScreen(): ReactNode {
  const { customerName, isLinkConfirmed } = useCurrentUser();
  return (
    <OutcomeScreen
      outcome={{
        icon: 'checkmark',
        tone: 'success',
        title: `Linked to ${customerName}`,
        message: "We found your number among your company's contacts.",
      }}
      footer={
        <Button label="View equipment" isFlexible onPress={() => setLinkNoticeVisible(false)} />
      }
    >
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
    </OutcomeScreen>
  );
}

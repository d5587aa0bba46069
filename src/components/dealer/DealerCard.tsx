import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useImageFailure, useRemoteSource } from '../../hooks/attachment/useImageSource';
import { useDealer } from '../../hooks/dealer/useDealer';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { colors, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { Column, Row } from '../layout/Stack';

const LOGO_SIZE = 56;

/** How to reach the dealer. It renders nothing until an address or a helpline is known. */
export function DealerCard(): ReactNode {
  const { data: dealer } = useDealer();
  const { callNumber } = useExternalLinks();
  if (!dealer || (!dealer.address && !dealer.helpline)) return null;
  return (
    <Card>
      <Row gap={spacing.md}>
        <DealerLogo logoUrl={dealer.logoUrl} />
        <Column gap={0} isFlexible>
          <AppText variant="bodyStrong">{dealer.name}</AppText>
          {!!dealer.address && (
            <AppText variant="bodySmall" color={colors.textSecondary}>
              {dealer.address}
            </AppText>
          )}
        </Column>
      </Row>
      {!!dealer.helpline && (
        <Button
          label={`Call ${dealer.helpline}`}
          icon="call-outline"
          variant="secondary"
          onPress={() => callNumber(dealer.helpline.replace(/[^\d+]/g, ''))}
        />
      )}
    </Card>
  );
}

function DealerLogo({ logoUrl }: { logoUrl: string | null }): ReactNode {
  const source = useRemoteSource(logoUrl);
  const { hasFailed, onError } = useImageFailure();
  if (!source || hasFailed) return <IconTile icon="business" size={LOGO_SIZE} />;
  return (
    <Image
      aria-hidden
      source={source}
      alt=""
      onError={onError}
      contentFit="contain"
      style={styles.logo}
    />
  );
}

const styles = StyleSheet.create({
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
});

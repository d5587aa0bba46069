import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useDocumentOpener } from '../../hooks/attachment/useDocumentOpener';
import { colors } from '../../theme';
import type { Attachment } from '../../types/api';
import { formatFileSize, PDF_MIME } from '../../utils/attachments';
import { PhotoGrid } from '../attachment/PhotoGrid';
import { Card, RowCard } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { Section } from '../layout/Section';

export function ReportAttachments({ attachments }: { attachments: Attachment[] }): ReactNode {
  if (attachments.length === 0) return null;
  const images = attachments.filter(({ mime }) => mime !== PDF_MIME);
  const documents = attachments.filter(({ mime }) => mime === PDF_MIME);
  return (
    <Section title="Photos and documents">
      {images.length > 0 && (
        <Card>
          <PhotoGrid images={images} />
        </Card>
      )}
      {documents.length > 0 && (
        <RowCard>
          {documents.map((attachment) => (
            <DocumentRow key={attachment.id} attachment={attachment} />
          ))}
        </RowCard>
      )}
    </Section>
  );
}

function DocumentRow({ attachment }: { attachment: Attachment }): ReactNode {
  const [openDocument, isOpening] = useDocumentOpener(attachment.id);
  return (
    <ListRow
      leading={<IconTile icon="document-text" />}
      title={attachment.caption || 'Document'}
      subtitle={`PDF · ${formatFileSize(attachment.sizeBytes)}`}
      trailing={
        isOpening ? <ActivityIndicator aria-label="Opening" color={colors.primary} /> : undefined
      }
      onPress={openDocument}
    />
  );
}

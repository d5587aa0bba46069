import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { confirmAction } from '../../context/dialogStore';
import { useReportEditor } from '../../context/reportEditorStore';
import { colors, radius, spacing, tones } from '../../theme';
import { PDF_MIME } from '../../utils/attachments';
import { AttachmentImage } from '../attachment/AttachmentImage';
import { PhotoViewer } from '../attachment/PhotoViewer';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { TextField } from '../fields/TextField';
import { Column, Row } from '../layout/Stack';

const THUMBNAIL_SIZE = 78;

export function AttachmentCard({ attachmentId }: { attachmentId: string }): ReactNode {
  const index = useReportEditor(({ draft }) =>
    draft.content.attachments.findIndex(({ id }) => id === attachmentId),
  );
  const attachment = useReportEditor(({ draft }) => draft.content.attachments[index]);
  const editContent = useReportEditor((state) => state.editContent);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (!attachment) return null;
  const label = `${attachment.kind === 'photo' ? 'Photo' : 'Document'} ${index + 1}`;

  const setCaption = (caption: string): void =>
    void editContent(({ attachments }) => ({
      attachments: attachments.map((item) =>
        item.id === attachmentId ? { ...item, caption } : item,
      ),
    }));

  const removeAttachment = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: `Remove this ${attachment.kind}?`,
      message: "It won't be part of the report.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      await editContent(({ attachments }) => ({
        attachments: attachments.filter(({ id }) => id !== attachmentId),
      }));
  };

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        {attachment.mime === PDF_MIME ? (
          <IconTile icon="document-text" size={THUMBNAIL_SIZE} />
        ) : (
          <Touchable aria-label={`View ${label}`} onPress={() => setViewerIndex(0)}>
            <AttachmentImage
              image={attachment}
              label={label}
              isThumbnail
              style={styles.thumbnail}
            />
          </Touchable>
        )}
        <Column isFlexible style={styles.caption}>
          <TextField
            label={label}
            aria-label={`Caption for ${label}`}
            placeholder="Add a caption"
            maxLength={200}
            enterKeyHint="done"
            value={attachment.caption}
            onChangeText={setCaption}
          />
        </Column>
        <IconButton
          icon="trash-outline"
          label={`Remove ${label}`}
          color={colors.textSecondary}
          onPress={removeAttachment}
        />
      </Row>
      <PhotoViewer images={[attachment]} index={viewerIndex} onChangeIndex={setViewerIndex} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingRight: 0 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.control,
    backgroundColor: tones.neutral.tint,
  },
  caption: { marginLeft: spacing.md },
});

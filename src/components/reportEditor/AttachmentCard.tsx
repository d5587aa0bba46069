import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { confirmAction } from '../../context/dialogStore';
import { useReportEditor, useReportEditorStore } from '../../context/reportEditorStore';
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

export function AttachmentCard({ index }: { index: number }): ReactNode {
  // Only an attachment's caption changes, and CaptionField subscribes to that.
  const { draft, editContent } = useReportEditorStore().getState();
  const attachment = draft.content.attachments[index];
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (!attachment) return null;
  const label = `${attachment.kind === 'photo' ? 'Photo' : 'Document'} ${index + 1}`;

  const removeAttachment = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: `Remove this ${attachment.kind}?`,
      message: "It won't be part of the report.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      await editContent(({ attachments }) => ({
        attachments: attachments.filter(({ id }) => id !== attachment.id),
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
          <CaptionField index={index} label={label} />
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

function CaptionField({ index, label }: { index: number; label: string }): ReactNode {
  const attachment = useReportEditor(({ draft }) => draft.content.attachments[index]);
  const editContent = useReportEditor((state) => state.editContent);
  if (!attachment) return null;

  const setCaption = (caption: string): void =>
    void editContent(({ attachments }) => ({
      attachments: attachments.map((item) =>
        item.id === attachment.id ? { ...item, caption } : item,
      ),
    }));

  return (
    <TextField
      label={label}
      aria-label={`Caption for ${label}`}
      placeholder="Caption"
      maxLength={200}
      enterKeyHint="done"
      value={attachment.caption}
      onChangeText={setCaption}
    />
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

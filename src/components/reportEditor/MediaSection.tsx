import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AttachmentCard } from './AttachmentCard';
import { useReportEditor } from '../../context/reportEditorStore';
import { useDraftAttachments } from '../../hooks/reportEditor/useDraftAttachments';
import { colors } from '../../theme';
import { MAX_REPORT_ATTACHMENT_COUNT } from '../../utils/attachments';
import { AddTile } from '../attachment/AddTile';
import { CameraDeniedCard } from '../attachment/CameraDeniedCard';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { Row } from '../layout/Stack';

export function MediaSection(): ReactNode {
  const attachmentIds = useReportEditor(
    useShallow(({ draft }) => draft.content.attachments.map(({ id }) => id)),
  );
  const isAttaching = useReportEditor((state) => state.isAttaching);
  const { addAttachments, isCameraDenied, errorMessages } = useDraftAttachments();
  const isFull = attachmentIds.length >= MAX_REPORT_ATTACHMENT_COUNT;
  const isDisabled = isFull || isAttaching;
  return (
    <>
      <Row>
        <AddTile
          icon="camera-outline"
          label="Take photo"
          isDisabled={isDisabled}
          onPress={() => addAttachments('camera')}
        />
        <AddTile
          icon="scan-outline"
          label="Scan document"
          isDisabled={isDisabled}
          onPress={() => addAttachments('scanner')}
        />
      </Row>
      <Row>
        <Button
          icon="images-outline"
          label="Gallery"
          variant="secondary"
          isFlexible
          isDisabled={isDisabled}
          onPress={() => addAttachments('gallery')}
        />
        <Button
          icon="attach"
          label="PDF or file"
          variant="secondary"
          isFlexible
          isDisabled={isDisabled}
          onPress={() => addAttachments('files')}
        />
      </Row>
      {isCameraDenied && <CameraDeniedCard onPickFiles={() => addAttachments('files')} />}
      {errorMessages.length > 0 && (
        <Banner tone="danger" icon="alert-circle-outline" message={errorMessages.join('\n')} />
      )}
      {attachmentIds.length > 0 && (
        <AppText variant="caption" color={colors.textSecondary}>
          {`${attachmentIds.length} of ${MAX_REPORT_ATTACHMENT_COUNT} attached${isFull ? '. Remove one to add another.' : ''}`}
        </AppText>
      )}
      {isAttaching && <ActivityIndicator aria-label="Attaching" color={colors.primary} />}
      {attachmentIds.map((id, index) => <AttachmentCard key={id} index={index} />).reverse()}
      {attachmentIds.length === 0 && !isAttaching && !isCameraDenied && (
        <EmptyState
          icon="images-outline"
          title="No photos yet"
          message="Show the customer what you found and what you replaced."
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SignatureModal } from './SignatureModal';
import { useReportEditor } from '../../context/reportEditorStore';
import { useSigning } from '../../hooks/reportEditor/useSigning';
import { colors, radius } from '../../theme';
import type { Assignment } from '../../types/api';
import { validateSignature } from '../../utils/reportValidation';
import { AddTile } from '../attachment/AddTile';
import { AttachmentImage } from '../attachment/AttachmentImage';
import { Button } from '../controls/Button';
import { Field } from '../fields/Field';
import { Row } from '../layout/Stack';

export function SignatureField({ assignment }: { assignment: Assignment }): ReactNode {
  const signature = useReportEditor(({ draft }) => draft.content.signature);
  const isValidated = useReportEditor((state) => state.failedValidationCount > 0);
  const { isPadOpen, openPad, closePad, saveSignature } = useSigning(assignment);
  return (
    <Field
      label="Signature"
      error={isValidated ? validateSignature(signature)?.message : undefined}
    >
      {signature ? (
        <>
          <AttachmentImage image={signature} label="Customer's signature" style={styles.preview} />
          <Button label="Sign again" variant="text" onPress={openPad} />
        </>
      ) : (
        <Row>
          <AddTile icon="pencil" label="Add signature" onPress={openPad} />
        </Row>
      )}
      <SignatureModal
        assignment={assignment}
        isVisible={isPadOpen}
        onClose={closePad}
        onSave={saveSignature}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 120,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
});

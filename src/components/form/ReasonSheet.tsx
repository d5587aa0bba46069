import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { Form } from './Form';
import { FormTextField } from './FormFields';
import { SubmitButton } from './SubmitButton';
import { Chip } from '../controls/Chip';
import { Row } from '../layout/Stack';
import { Sheet } from '../overlay/Sheet';

const MAX_REASON_LENGTH = 500;

type Props = {
  title: string;
  /** `name` is the API's name of the field. */
  field: { name: string; label: string; hint: string; requiredMessage: string };
  presets: { label: string; reason: string }[];
  submitButton: { label: string; variant?: 'danger' };
  isVisible: boolean;
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
  /** Called once `onSubmit` has succeeded and the sheet is hidden. */
  onCompleted(): void;
};

/** Asks for a required reason, which is typed or filled in from a preset. */
export function ReasonSheet({
  title,
  field: { requiredMessage, ...field },
  presets,
  submitButton,
  isVisible,
  onSubmit,
  onClose,
  onCompleted,
}: Props): ReactNode {
  const isSubmittedRef = useRef(false);

  const handleSubmit = async (values: Record<string, string>): Promise<void> => {
    await onSubmit(values[field.name] ?? '');
    isSubmittedRef.current = true;
    onClose();
  };
  const handleHidden = (): void => {
    if (isSubmittedRef.current) onCompleted();
  };

  return (
    <Form
      initialValues={{ [field.name]: '' }}
      validationSchema={object({ [field.name]: string().trim().required(requiredMessage) })}
      onSubmit={handleSubmit}
    >
      {({ values, setFieldValue }) => (
        <Sheet
          title={title}
          isVisible={isVisible}
          onClose={onClose}
          onHidden={handleHidden}
          footer={<SubmitButton {...submitButton} />}
        >
          <Row isWrapping style={styles.presets}>
            {presets.map(({ label, reason }) => (
              <Chip
                key={label}
                label={label}
                isSelected={values[field.name] === reason}
                onPress={() => void setFieldValue(field.name, reason)}
              />
            ))}
          </Row>
          <FormTextField {...field} multiline maxLength={MAX_REASON_LENGTH} />
        </Sheet>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  presets: { rowGap: 0 },
});

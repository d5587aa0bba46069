import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useReportEditor, useReportEditorStore } from '../../context/reportEditorStore';
import { useIsKeyboardVisible } from '../../hooks/layout/useIsKeyboardVisible';
import { useReportSubmission } from '../../hooks/reportEditor/useReportSubmission';
import type { Assignment } from '../../types/api';
import { REPORT_SECTIONS } from '../../utils/reportValidation';
import { Button } from '../controls/Button';
import { useNextInputFocus } from '../form/FocusChain';

export function EditorFooter({ assignment }: { assignment: Assignment }): ReactNode {
  const store = useReportEditorStore();
  const section = useReportEditor((state) => state.section);
  const [submitReport, isSubmitting] = useReportSubmission(assignment);
  const focusNextInput = useNextInputFocus();
  const isKeyboardVisible = useIsKeyboardVisible();

  // The iOS decimal keypad has no return key.
  if (section === 'Parameters' && isKeyboardVisible) {
    return (
      <>
        <Button label="Done" variant="secondary" onPress={Keyboard.dismiss} />
        <Button
          label="Next reading"
          trailingIcon="arrow-down"
          isFlexible
          onPress={focusNextInput}
        />
      </>
    );
  }

  const sectionIndex = REPORT_SECTIONS.indexOf(section);
  const previousSection = REPORT_SECTIONS[sectionIndex - 1];
  const nextSection = REPORT_SECTIONS[sectionIndex + 1];
  return (
    <>
      {previousSection && (
        <Button
          label="Back"
          variant="secondary"
          onPress={() => store.setState({ section: previousSection })}
        />
      )}
      {nextSection ? (
        <Button
          label={`Next: ${nextSection}`}
          trailingIcon="arrow-forward"
          isFlexible
          onPress={() => store.setState({ section: nextSection })}
        />
      ) : (
        <Button
          label="Submit report"
          icon="checkmark-circle"
          isFlexible
          isLoading={isSubmitting}
          onPress={submitReport}
        />
      )}
    </>
  );
}

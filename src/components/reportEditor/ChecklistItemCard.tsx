import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReportEditor } from '../../context/reportEditorStore';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, radius, sizes, spacing, statuses, tones } from '../../theme';
import type { ChecklistEntry, ChecklistResult, TemplateItem } from '../../types/api';
import type { ChecklistAnswer } from '../../types/draft';
import { validateChecklistAnswer } from '../../utils/reportValidation';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { IconText } from '../display/IconText';
import { useCompactFontScale } from '../display/useCompactFontScale';
import { FieldError } from '../fields/Field';
import { TextField } from '../fields/TextField';
import { ErrorScrollTarget } from '../layout/ScrollContent';
import { Row } from '../layout/Stack';

const RESULTS: ChecklistResult[] = ['ok', 'attention', 'failed', 'na'];
const NO_ANSWER: ChecklistAnswer = { result: null, comment: '' };

type Props = { item: TemplateItem; previousFinding: ChecklistEntry | undefined };

export function ChecklistItemCard({ item, previousFinding }: Props): ReactNode {
  const answer = useReportEditor(({ draft }) => draft.content.checklist[item.key] ?? NO_ANSWER);
  const isValidated = useReportEditor((state) => state.failedValidationCount > 0);
  const editContent = useReportEditor((state) => state.editContent);
  const [isCommentRequested, setIsCommentRequested] = useState(false);

  const updateAnswer = (changes: Partial<ChecklistAnswer>): void =>
    void editContent(({ checklist }) => ({
      checklist: { ...checklist, [item.key]: { ...NO_ANSWER, ...checklist[item.key], ...changes } },
    }));
  const selectResult = (result: ChecklistResult): void => {
    void selectionAsync();
    updateAnswer({ result });
  };

  const violation = isValidated ? validateChecklistAnswer(answer) : null;
  const isCommentVisible =
    isCommentRequested || answer.comment !== '' || answer.result === 'failed';

  return (
    <ErrorScrollTarget isInvalid={violation !== null}>
      <Card testID={`checklist-${item.key}`} style={[styles.card, violation && styles.invalidCard]}>
        <Row>
          <AppText variant="bodyStrong" style={styles.label}>
            {item.label}
          </AppText>
          {!isCommentVisible && (
            <View style={styles.commentButton}>
              <IconButton
                icon="chatbox-outline"
                label={`Add comment on ${item.label}`}
                color={colors.textSecondary}
                onPress={() => setIsCommentRequested(true)}
              />
            </View>
          )}
        </Row>
        {previousFinding && <PreviousFinding finding={previousFinding} />}
        <Row gap={6} role="radiogroup" aria-label={item.label}>
          {RESULTS.map((result) => (
            <ResultOption
              key={result}
              itemLabel={item.label}
              result={result}
              isSelected={answer.result === result}
              onPress={() => selectResult(result)}
            />
          ))}
        </Row>
        {isCommentVisible && (
          <TextField
            label={`Comment on ${item.label}`}
            isLabelHidden
            placeholder="What did you find?"
            multiline
            maxLength={1000}
            autoFocus={isCommentRequested}
            isInvalid={violation?.code === 'comment_required'}
            value={answer.comment}
            // Keeps the field mounted when its last character is deleted.
            onFocus={() => setIsCommentRequested(true)}
            onChangeText={(comment) => updateAnswer({ comment })}
            style={styles.comment}
          />
        )}
        {violation && <FieldError message={violation.message} />}
      </Card>
    </ErrorScrollTarget>
  );
}

function PreviousFinding({ finding }: { finding: ChecklistEntry }): ReactNode {
  const { label, tone } = statuses[finding.result];
  return (
    <IconText icon="time-outline" variant="caption" color={tones[tone].text}>
      {`Last visit: ${label}. ${finding.comment}`.trim()}
    </IconText>
  );
}

type OptionProps = {
  itemLabel: string;
  result: ChecklistResult;
  isSelected: boolean;
  onPress(): void;
};

function ResultOption({ itemLabel, result, isSelected, onPress }: OptionProps): ReactNode {
  const { label, icon, tone } = statuses[result];
  const color = isSelected ? colors.textInverse : colors.textSecondary;
  const maxFontScale = useCompactFontScale();
  // Options are equally wide unless a quarter of the row is too narrow for "Attention".
  const flexBasis = useIsNarrowScreen() ? 'auto' : 0;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${itemLabel}: ${label}`}
      onPress={onPress}
      style={[styles.option, { flexBasis }, isSelected && { backgroundColor: tones[tone].solid }]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg - 2,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  invalidCard: { borderColor: colors.danger },
  label: { flex: 1 },
  commentButton: { margin: -13 },
  comment: { minHeight: sizes.touchTarget },
  option: {
    flexGrow: 1,
    minWidth: sizes.largeTouchTarget,
    minHeight: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
});

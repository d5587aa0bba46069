import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useReportEditor, useReportEditorStore } from '../../context/reportEditorStore';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { useReportDiscard } from '../../hooks/report/useReportDiscard';
import { colors, fonts, jobTypes, sizes, spacing, tones } from '../../theme';
import type { Assignment } from '../../types/api';
import { formatEquipmentName } from '../../utils/equipment';
import { REPORT_SECTIONS } from '../../utils/reportValidation';
import { JobDetailsSheet } from '../assignment/JobDetailsSheet';
import { IconButton } from '../controls/IconButton';
import { Badge } from '../display/Badge';
import { PlainHeader } from '../header/PlainHeader';

const SECTION_LABELS = [...REPORT_SECTIONS];
const MIN_WIDTH_FOR_REGULAR_LABELS = 380;

export function EditorHeader({ assignment }: { assignment: Assignment }): ReactNode {
  const navigation = useNavigation();
  const store = useReportEditorStore();
  const section = useReportEditor((state) => state.section);
  const saveStatus = useReportEditor((state) => state.saveStatus);
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const { width, fontScale } = useWindowDimensions();
  // The iOS control ignores the font scale. Elsewhere it has no limit, and the labels would wrap.
  const fontSize =
    (width < MIN_WIDTH_FOR_REGULAR_LABELS ? 11 : 13) / (Platform.OS === 'ios' ? 1 : fontScale);
  const discardReport = useReportDiscard(() => {
    store.setState({ isClosed: true });
    navigation.goBack();
  });

  return (
    <>
      <PlainHeader
        title={jobTypes[assignment.type][isNarrow ? 'label' : 'title']}
        subtitle={
          isNarrow ? assignment.equipment.serialNo : formatEquipmentName(assignment.equipment)
        }
        actions={
          <>
            {saveStatus === 'saved' && <Badge label="Saved" icon="checkmark" tone="success" />}
            {saveStatus === 'failed' && (
              <Badge label="Not saved" icon="alert-circle" tone="danger" />
            )}
            <View style={styles.detailsButton}>
              <IconButton
                icon="information-circle-outline"
                label="Job details"
                onPress={() => setAreDetailsVisible(true)}
              />
            </View>
          </>
        }
      >
        <SegmentedControl
          values={SECTION_LABELS}
          // Android reads the test ids as the accessibility labels.
          testIDS={SECTION_LABELS}
          selectedIndex={REPORT_SECTIONS.indexOf(section)}
          onChange={({ nativeEvent }) =>
            store.setState({ section: REPORT_SECTIONS[nativeEvent.selectedSegmentIndex] })
          }
          appearance="light"
          backgroundColor={tones.neutral.tint}
          tintColor={colors.surface}
          fontStyle={{ fontFamily: fonts.medium, fontSize, color: colors.textPrimary }}
          activeFontStyle={{
            fontFamily: fonts.semiBold,
            fontSize,
            fontWeight: 'normal',
            color: colors.primary,
          }}
          style={styles.sections}
          tabStyle={styles.sections}
        />
      </PlainHeader>
      <JobDetailsSheet
        assignment={assignment}
        isVisible={areDetailsVisible}
        onClose={() => setAreDetailsVisible(false)}
        onDeleteDraft={
          saveStatus === 'unstarted' ? undefined : () => discardReport(store.getState().draft)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  detailsButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  sections: { height: sizes.touchTarget },
});

import fixture from '../../server/tests/reports/validation_cases.json';
import { getRangeDeviation } from '../../src/utils/ranges';
import { EMPTY_DRAFT_CONTENT } from '../../src/utils/reportContent';
import { isImplausibleHours, validateReport } from '../../src/utils/reportValidation';
import { buildAssignment, buildEquipment } from '../support/builders';

test.each(fixture.cases)('validates $name as the server does', ({ changes, errors }) => {
  const { pressure, inlet, result, comment, runningHours, hasSignature } = {
    ...fixture.validReport,
    ...changes,
  };
  const assignment = buildAssignment({
    parameterItems: fixture.parameterItems,
    checklistItems: fixture.checklistItems,
    equipment: buildEquipment({ runningHours: fixture.currentHours }),
  });
  const content = {
    ...EMPTY_DRAFT_CONTENT,
    parameters: { pressure: String(pressure ?? ''), inlet: String(inlet ?? '') },
    checklist: { air_filter: { result, comment } },
    runningHours: String(runningHours),
    signature: hasSignature ? { id: 'signature-1' } : null,
  };

  expect(validateReport(content, assignment).map(({ field, code }) => [field, code])).toEqual(
    errors,
  );
});

test.each(fixture.rangeCases)(
  '$value against $min to $max has outOfRange $outOfRange',
  (rangeCase) => {
    expect(getRangeDeviation(rangeCase.value, rangeCase) !== 0).toBe(rangeCase.outOfRange);
  },
);

test.each([
  [5548, false],
  [5549, true],
])('%d hours two days after 5,000 has isImplausible %s', (hours, expected) => {
  expect(
    isImplausibleHours(hours, { runningHours: 5000, hoursRecordedAt: '2027-01-09T09:00:00+05:30' }),
  ).toBe(expected);
});

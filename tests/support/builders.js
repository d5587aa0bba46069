import { EMPTY_DRAFT_CONTENT } from '../../src/utils/reportContent';

export function buildUser(overrides) {
  return {
    id: 'user-1',
    authSubject: 'arjun@plenum.test',
    name: 'Arjun Kale',
    mobile: '+919800000010',
    companyName: 'Western Air',
    email: '',
    role: 'service_engineer',
    customerId: null,
    customerName: null,
    isLinkConfirmed: false,
    onboardingStatus: 'approved',
    rejectReason: '',
    isEmailEnabled: true,
    timeZone: 'Asia/Kolkata',
    phoneRegion: 'IN',
    createdAt: '2026-01-01T10:00:00+05:30',
    ...overrides,
  };
}

export function buildCustomerUser(overrides) {
  return buildUser({
    id: 'user-2',
    name: 'Meera Iyer',
    role: 'customer',
    customerId: 'customer-1',
    customerName: 'Kaveri Textiles',
    isLinkConfirmed: true,
    ...overrides,
  });
}

export function buildVisitor(overrides) {
  return buildUser({
    id: 'visitor-1',
    authSubject: 'rohan@shree.test',
    name: 'Rohan Shah',
    mobile: '+919800000001',
    companyName: 'Shree Packaging',
    role: 'visitor',
    onboardingStatus: 'pending',
    ...overrides,
  });
}

export function buildCoordinator() {
  return buildUser({ id: 'user-4', name: 'Priya Nair', role: 'coordinator' });
}

export function buildProduct(overrides) {
  return {
    id: 'product-1',
    model: 'Vayu S22',
    category: 'Rotary screw',
    photoUrl: null,
    specLine: '22 kW · 130 cfm',
    specs: { 'Noise level': '69 dB(A)' },
    active: true,
    ...overrides,
  };
}

export function buildSite(overrides) {
  return {
    id: 'site-1',
    customerId: 'customer-1',
    label: 'Spinning unit',
    address: 'MIDC Bhosari, Pune',
    lat: null,
    lng: null,
    ...overrides,
  };
}

export function buildEquipment(overrides) {
  return {
    id: 'equipment-1',
    serialNo: 'VS22-10482',
    status: 'running',
    runningHours: 5000,
    hoursRecordedAt: '2026-12-11T09:00:00+05:30',
    customerId: 'customer-1',
    customerName: 'Kaveri Textiles',
    productId: 'product-1',
    product: buildProduct(),
    siteId: 'site-1',
    site: buildSite(),
    installDate: '2023-06-04',
    nextServiceDate: '2027-03-18',
    nextVisit: null,
    notes: '',
    ...overrides,
  };
}

export function buildParameterItem(overrides) {
  return {
    key: 'pressure',
    label: 'Discharge pressure',
    unit: 'bar',
    min: 6,
    max: 10,
    required: true,
    ...overrides,
  };
}

function buildJobBase() {
  return {
    id: 'job-1',
    number: 1001,
    type: 'preventive',
    status: 'assigned',
    scheduledAt: '2027-01-11T10:30:00+05:30',
    description: 'Quarterly service.',
    equipment: buildEquipment(),
  };
}

export function buildJob(overrides) {
  return {
    ...buildJobBase(),
    equipmentId: 'equipment-1',
    engineerId: 'engineer-1',
    engineerName: 'Arjun Kale',
    engineerMobile: '+919800000010',
    sourceQueryId: null,
    followUpReportId: null,
    reportId: null,
    version: 3,
    ...overrides,
  };
}

export function buildAssignment({
  parameterItems = [buildParameterItem()],
  checklistItems = [{ key: 'air_filter', label: 'Air filter' }],
  ...overrides
} = {}) {
  return {
    ...buildJobBase(),
    contacts: [
      { id: 'contact-1', name: 'Meera Iyer', mobile: '+919800000001', role: '', email: '' },
    ],
    parameterTemplate: { id: 'parameters-1', items: parameterItems },
    checklistTemplate: { id: 'checklist-1', items: checklistItems },
    previousReport: null,
    ...overrides,
  };
}

/** Has the fields of both a report and its list summary. */
export function buildReport(overrides) {
  return {
    id: 'report-1',
    number: 1001,
    jobId: 'job-1',
    jobType: 'preventive',
    status: 'submitted',
    equipmentId: 'equipment-1',
    equipment: buildEquipment(),
    engineerName: 'Arjun Kale',
    parameters: [],
    checklist: [],
    attachments: [],
    workDone: 'Oil changed.',
    partsReplaced: '',
    runningHours: 5000,
    equipmentStatus: null,
    customerRepName: 'Meera Iyer',
    signatureFileId: 'signature-1',
    isCorrectedAfterSigning: false,
    lat: null,
    lng: null,
    startedAt: '2026-10-15T10:00:00+05:30',
    submittedAt: '2026-10-15T12:00:00+05:30',
    attachmentCount: 0,
    failedCount: 0,
    attentionCount: 0,
    outOfRangeCount: 0,
    ...overrides,
  };
}

/** A valid, signed draft whose file paths are in the media directory of `user-1`. */
export function buildSignedDraft({ reportId = 'report-1', jobId = 'job-1', photoCount = 1 } = {}) {
  const buildFile = (name, kind) => ({
    id: `${reportId}-${name}`,
    kind,
    path: `user-1/${reportId}/${name}`,
    mime: 'image/png',
    caption: '',
  });
  return {
    reportId,
    assignment: buildAssignment({ id: jobId }),
    state: 'editing',
    startedAt: '2027-01-11T08:00:00+05:30',
    submittedAt: null,
    content: {
      ...EMPTY_DRAFT_CONTENT,
      parameters: { pressure: '7,5' },
      checklist: { air_filter: { result: 'ok', comment: '' } },
      runningHours: '5,200',
      attachments: Array.from({ length: photoCount }, (_, index) =>
        buildFile(`photo-${index + 1}`, 'photo'),
      ),
      signature: buildFile('signature', 'signature'),
    },
  };
}

import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export type StatusAppearance = { label: string; icon: IconName; tone: Tone };

export const statuses = {
  assigned: { label: 'Assigned', icon: 'person', tone: 'info' },
  open: { label: 'Open', icon: 'chatbubble-ellipses', tone: 'info' },
  new: { label: 'New', icon: 'sparkles', tone: 'info' },
  uploading: { label: 'Sending', icon: 'cloud-upload', tone: 'info' },
  in_progress: { label: 'In progress', icon: 'construct', tone: 'warning' },
  under_service: { label: 'Under service', icon: 'construct', tone: 'warning' },
  attention: { label: 'Attention', icon: 'alert-circle', tone: 'warning' },
  pending: { label: 'Pending', icon: 'hourglass', tone: 'warning' },
  negotiating: { label: 'Negotiating', icon: 'swap-horizontal', tone: 'warning' },
  queued: { label: 'Queued', icon: 'time', tone: 'warning' },
  out_of_range: { label: 'Out of range', icon: 'warning', tone: 'warning' },
  running: { label: 'Running', icon: 'checkmark-circle', tone: 'success' },
  submitted: { label: 'Submitted', icon: 'checkmark-circle', tone: 'success' },
  ok: { label: 'OK', icon: 'checkmark-circle', tone: 'success' },
  approved: { label: 'Approved', icon: 'checkmark-circle', tone: 'success' },
  answered: { label: 'Answered', icon: 'checkmark-circle', tone: 'success' },
  won: { label: 'Won', icon: 'trophy', tone: 'success' },
  unassigned: { label: 'Unassigned', icon: 'person-remove', tone: 'danger' },
  down: { label: 'Down', icon: 'close-circle', tone: 'danger' },
  failed: { label: 'Failed', icon: 'close-circle', tone: 'danger' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'danger' },
  lost: { label: 'Lost', icon: 'close-circle', tone: 'danger' },
  quoted: { label: 'Quoted', icon: 'document-text', tone: 'accent' },
  draft: { label: 'Draft', icon: 'create', tone: 'neutral' },
  closed: { label: 'Closed', icon: 'lock-closed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: 'ban', tone: 'neutral' },
  decommissioned: { label: 'Decommissioned', icon: 'archive', tone: 'neutral' },
  na: { label: 'N/A', icon: 'remove-circle', tone: 'neutral' },
} as const satisfies Record<string, StatusAppearance>;

export type Status = keyof typeof statuses;

export const jobTypes = {
  breakdown: { label: 'Breakdown', title: 'Breakdown', icon: 'flash', tone: 'danger' },
  preventive: {
    label: 'Preventive',
    title: 'Preventive service',
    icon: 'shield-checkmark',
    tone: 'info',
  },
  installation: { label: 'Installation', title: 'Installation', icon: 'hammer', tone: 'accent' },
  audit: { label: 'Audit', title: 'Audit', icon: 'clipboard', tone: 'neutral' },
} as const satisfies Record<string, StatusAppearance & { title: string }>;

export const drifts = {
  rising: { label: 'Rising', icon: 'trending-up', tone: 'warning' },
  falling: { label: 'Falling', icon: 'trending-down', tone: 'warning' },
} as const satisfies Record<string, StatusAppearance>;

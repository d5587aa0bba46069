import { deleteRecord, getJson, postJson } from './apiClient';
import type { Meeting, MeetingCreateRequest } from '../types/api';
import type { Page } from '../types/list';

export function fetchMeetingPage(filters: {
  search?: string;
  cursor?: string;
}): Promise<Page<Meeting>> {
  return getJson('/meetings', filters);
}

export function fetchMeeting(meetingId: string): Promise<Meeting> {
  return getJson(`/meetings/${meetingId}`);
}

export function createMeeting(body: MeetingCreateRequest, signal: AbortSignal): Promise<Meeting> {
  return postJson('/meetings', body, signal);
}

export function deleteMeeting(meetingId: string, signal?: AbortSignal): Promise<void> {
  return deleteRecord(`/meetings/${meetingId}`, signal);
}

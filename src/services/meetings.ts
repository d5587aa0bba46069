import { apiClient, getJson, postJson } from './apiClient';
import type { Meeting, MeetingCreateRequest } from '../types/api';
import type { Page } from '../types/list';
import { ApiError } from '../utils/apiError';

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

export async function deleteMeeting(meetingId: string, signal?: AbortSignal): Promise<void> {
  const { status } = await apiClient.delete(`/meetings/${meetingId}`, { signal });
  if (status !== 204) throw new ApiError('offline');
}

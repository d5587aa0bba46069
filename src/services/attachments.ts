import { apiClient, REQUEST_TIMEOUT_MS } from './apiClient';
import type { Attachment, AttachmentUploadRequest } from '../types/api';
import type { UploadPart } from '../types/device';
import { ApiError } from '../utils/apiError';

export async function uploadAttachment(
  fields: Omit<AttachmentUploadRequest, 'file'>,
  file: UploadPart,
  signal?: AbortSignal,
): Promise<Attachment> {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  // React Native's FormData also accepts a `{uri, name, type}` part.
  body.append('file', file as Blob);

  // Android applies the axios timeout to the whole request, so uploads use an idle timeout.
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let idleTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  const restartIdleTimer = (): void => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  };
  if (signal?.aborted) abortUpload();
  signal?.addEventListener('abort', abortUpload);

  try {
    const response = await apiClient.post<Attachment>('/attachments', body, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: restartIdleTimer,
    });
    return response.data;
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    throw hasTimedOut ? new ApiError('server') : error;
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortUpload);
  }
}

export const PDF_MIME = 'application/pdf';
export const MAX_REPORT_ATTACHMENT_COUNT = 30;

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_DOCUMENT_BYTES = 15 * BYTES_PER_MEGABYTE;

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${Math.ceil(sizeBytes / 1024)} KB`;
  return `${Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10} MB`;
}

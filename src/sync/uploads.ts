import { selectMeetingUploads } from './meetingQueue';
import { selectReportUploads } from './reportQueue';
import type { SqlConnection } from '../types/device';
import type { Upload } from '../types/sync';

/** Returns every finished record that the server has not acknowledged. */
export async function selectUploads(connection: SqlConnection): Promise<Upload[]> {
  return [...(await selectReportUploads(connection)), ...(await selectMeetingUploads(connection))];
}

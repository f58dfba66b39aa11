import type { PickedFile } from '../adapters/types';
import { MAX_IMPORT_FILE_BYTES } from '../config/limits';
import type { Worksheet } from '../domain/itemImport/items';
import type { Schemas } from '../types/api';
import { CodedError } from '../utils/errors';
import type { ApiClient } from './api/client';

/** Has the server read a CSV or XLSX file into rows. The server stores nothing. */
export async function readSheets(
  apiClient: ApiClient,
  orgId: string,
  file: PickedFile,
): Promise<Worksheet[]> {
  if (file.sizeBytes !== null && file.sizeBytes > MAX_IMPORT_FILE_BYTES) {
    throw new CodedError(
      'import_too_large',
      `sizeBytes must be at most ${MAX_IMPORT_FILE_BYTES}, got ${file.sizeBytes}`,
    );
  }
  const data = new FormData();
  data.append('file', file.content);
  const { sheets } = await apiClient.request<Schemas['Workbook']>({
    method: 'POST',
    url: '/imports/workbook',
    params: { orgId },
    headers: { 'Content-Type': 'multipart/form-data' },
    data,
  });
  return sheets;
}

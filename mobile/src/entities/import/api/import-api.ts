import { type ImportJob, importJobSchema, importListSchema } from '@tamarindo/core';
import { z } from 'zod';

import { getApi } from '@/shared/api';

export function createImport(url: string, language: string): Promise<ImportJob> {
  return getApi().sendRequest('/imports', importJobSchema, {
    method: 'POST',
    data: { url, language },
  });
}

export function fetchImport(jobId: string): Promise<ImportJob> {
  return getApi().sendRequest(`/imports/${encodeURIComponent(jobId)}`, importJobSchema);
}

export async function fetchImports(): Promise<ImportJob[]> {
  const { imports } = await getApi().sendRequest('/imports', importListSchema);
  return imports;
}

export async function deleteImport(jobId: string): Promise<void> {
  await getApi().sendRequest(`/imports/${jobId}`, z.null(), { method: 'DELETE' });
}

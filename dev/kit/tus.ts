export const TUS_HEADERS = { 'tus-resumable': '1.0.0', 'content-type': 'application/offset+octet-stream' };

/** For the POST that begins a photo's upload. */
export function creationHeaders(poolId: string, entryId: string, sizeBytes: number): Record<string, string> {
  return {
    ...TUS_HEADERS,
    'upload-length': String(sizeBytes),
    'upload-metadata': `poolId ${btoa(poolId)},entryId ${btoa(entryId)}`,
  };
}

/** For a PATCH that carries it on. */
export function patchHeaders(offsetBytes: number): Record<string, string> {
  return { ...TUS_HEADERS, 'upload-offset': String(offsetBytes) };
}

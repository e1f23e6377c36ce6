import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../../src/services/files';

/** Browsers do not say when a download has been read, so its address is kept this long. */
const DOWNLOAD_MS = 60_000;

export const files: FileService = {
  async share(name, parts) {
    const href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  },
  async pick() {
    // By default the picker reads the whole file as base64, before its size can be checked.
    return (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null;
  },
};

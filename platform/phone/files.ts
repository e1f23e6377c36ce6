import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from '../../src/services/files';

export const files: FileService = {
  async share(name, parts) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    // On iOS a full disk makes a handle throw, where `write` with `append` would crash.
    const handle = file.open();
    try {
      for (const part of parts) handle.writeBytes(new TextEncoder().encode(part));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pick() {
    // Any type is offered, since a renamed backup no longer looks like JSON to the system.
    // Android can read the file where it is, so one that is too large is never copied.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' }))
      .assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { size: asset.size ?? file.size, text: () => file.text() };
  },
};

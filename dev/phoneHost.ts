import { File, Paths } from 'expo-file-system';

import type { Notepad } from './testStore';

export { registerRootComponent as show } from 'expo';
export { services } from '../platform/phone/services';

const file = new File(Paths.document, 'test-store.json');

export const notepad: Notepad = {
  read: () => (file.exists ? file.textSync() : null),
  write: (text) => file.write(text),
};

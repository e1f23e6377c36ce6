import { registerRootComponent } from 'expo';

import { headStart } from '../platform/browser/headStart';
import type { Notepad } from './testStore';

export { services } from '../platform/browser/services';

export const notepad: Notepad = {
  read: () => localStorage.getItem('test-store'),
  write: (text) => localStorage.setItem('test-store', text),
};

export const show: typeof registerRootComponent = (Root) =>
  void headStart.then(() => registerRootComponent(Root));

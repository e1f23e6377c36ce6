import { commonServices, type PlatformServices } from '../common';
import { openMailApp } from '../mailto';
import { database } from './database';
import { files } from './files';
import { headStart } from './headStart';

export const services: PlatformServices = {
  ...commonServices,
  loadContent: () => headStart.then(commonServices.loadContent),
  database,
  files,
  mail: { compose: openMailApp },
  // A page cannot schedule a notification for a time when it is closed.
  reminders: {
    getPermission: async () => 'unsupported',
    requestPermission: async () => 'unsupported',
    schedule: async () => {},
  },
};

import { commonServices, type PlatformServices } from '../common';
import { database } from './database';
import { files } from './files';
import { mail } from './mail';
import { reminders } from './reminders';

export const services: PlatformServices = { ...commonServices, database, files, mail, reminders };

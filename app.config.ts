// Expo compiles this file alone; tsx lets it import other TypeScript.
import 'tsx/cjs';

import { appConfig } from './config/appConfig';
import { parseVariant } from './config/variant';
import { owner } from './platform/owner';

export default appConfig(owner, parseVariant(process.env.APP_VARIANT));

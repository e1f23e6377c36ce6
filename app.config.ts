// Expo compiles this file alone; tsx lets it import other TypeScript.
import 'tsx/cjs';

import { appConfig } from './config/appConfig';
import { assertRealEntry } from './config/entry';
import { parseVariant } from './config/variant';
import { owner } from './platform/owner';

const variant = parseVariant(process.env.APP_VARIANT);
if (variant !== 'preview') assertRealEntry(process.env.ENTRY_FILE);

export default appConfig(owner, variant);

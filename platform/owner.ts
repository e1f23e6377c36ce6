import * as v from 'valibot';

import details from '../owner.json';
import { type Owner, OwnerSchema } from '../src/services/owner';

const parsed = v.safeParse(OwnerSchema, details);
if (!parsed.success) throw new Error(`owner.json is not valid:\n${v.summarize(parsed.issues)}`);

export const owner: Owner = parsed.output;

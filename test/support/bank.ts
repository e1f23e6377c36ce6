import { accessTo } from '../../src/bank/access';
import { loadBank } from '../../src/bank/bank';
import { content } from '../../src/bank/content';

export const bank = loadBank(content);
export const free = accessTo(bank, false);
export const premium = accessTo(bank, true);

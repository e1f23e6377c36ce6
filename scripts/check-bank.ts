// Prints the bank's trick scores, coverage and faults. A field's number narrows it to that field.
import { loadBank } from '../src/bank/bank';
import { content } from '../src/bank/content';
import { FIELD_IDS } from '../src/domain/question';
import { sum } from '../src/domain/sum';
import { keyTerms, untaught } from './bank/coverage';
import { fieldFaults } from './bank/fieldFaults';
import { ledgerFaults, readLedger } from './bank/ledger';
import { questionFaults } from './bank/questionFaults';
import { asPercent, trickFaults, trickScores } from './bank/tricks';

const bank = loadBank(content);
const fieldIds = FIELD_IDS.filter((id) => String(id) === (process.argv[2] ?? String(id)));
if (fieldIds.length === 0) throw new Error('Give a field from 1 to 6, or nothing for all six.');

const groups = trickScores(
  bank.questions.filter(({ fieldId }) => fieldIds.includes(fieldId)),
  bank.questions,
);
console.log(
  'A trick picks the longest, least absolute, most hedged, least negative, most open-ended,',
);
console.log(
  'most echoing or most typical choice, and the reverse where the false one is asked for.',
);
console.table(
  groups.map(({ group, size, limit, tricks: [best] }) => ({
    group,
    size,
    'best trick': best?.trick,
    score: asPercent(best?.score ?? 0),
    limit: asPercent(limit),
  })),
);

const terms = keyTerms(
  bank.topics.filter((topic) => fieldIds.includes(topic.fieldId)).map(({ id }) => id),
);
const missing = untaught(terms, bank.questions);
console.log(`Key terms taught: ${terms.length - missing.length} of ${terms.length}`);
console.log(`Not taught: ${missing.join('、') || 'none'}`);

const ledger = fieldIds.flatMap(readLedger);
const total = (count: 'claims' | 'confirmed'): number => sum(ledger.map((entry) => entry[count]));
console.log(`Claims confirmed in an opened source: ${total('confirmed')} of ${total('claims')}`);

const faults = [
  ...questionFaults(bank).filter((fault) => fieldIds.some((id) => fault.includes(`f${id}-`))),
  ...fieldIds.flatMap((id) => [...fieldFaults(bank, id), ...ledgerFaults(bank, id)]),
  ...trickFaults(groups),
];
console.log([...faults, `${faults.length} faults`].join('\n'));
process.exitCode = faults.length > 0 ? 1 : 0;

// The process that the kill test kills. It prints a dot for each answer that it was told is saved.
import { writeSync } from 'node:fs';

import { openRecords } from '../../src/records/records';
import { premium } from '../support/bank';
import { createTestDatabase } from '../support/database';

async function main() {
  const database = createTestDatabase(process.argv[2]);
  const records = await openRecords({ database, now: () => new Date(), random: Math.random });
  for (const deadline = Date.now() + 20_000; Date.now() < deadline;) {
    const session = records.startSession(
      { mode: '10', questions: premium.questions.slice(0, 10) },
      premium,
    );
    for (const position of session.questionIds.keys()) {
      records.answer(session.id, position, position % 4, 10);
      if (await records.flush()) writeSync(1, '.');
    }
  }
}

void main();

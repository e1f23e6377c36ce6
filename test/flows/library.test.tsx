import { fireEvent, screen } from '@testing-library/react-native';

import { answer, createPhone, happen, questionOnScreen, shows, tap, tapRole } from '../support/app';
import { bank } from '../support/bank';

const type = (query) => happen(() => fireEvent.changeText(screen.getByTestId('search'), query));

test('a free user filters, reads and reports, and reading records nothing', async () => {
  const phone = createPhone();
  await phone.launch();
  await tap('start');
  const missed = await answer(false);
  await tap('flag', 'home', 'library');
  expect(['540 questions locked', 'Practise · 60 questions'].map(shows)).toEqual([true, true]);
  await tapRole('radio', 'Unseen');
  expect(shows('Practise · 59 questions')).toBe(true);
  await tapRole('radio', 'Cards');
  expect([screen.getAllByTestId('search-result').length, shows('48 cards locked')]).toEqual([
    6,
    true,
  ]);

  await tapRole('radio', 'Flagged');
  await tap('practise');
  expect(screen.getByTestId('buy')).toBeVisible();
  await tap('back', 'search-result');
  expect([missed.point, '0 correct of 1 attempt', missed.detail].map(shows)).toEqual([
    true,
    true,
    false,
  ]);
  await tapRole('button', 'Report a mistake');
  expect(phone.services.mail.compose.mock.calls).toMatchObject([
    [{ subject: `Mistake in question ${missed.id} (revision ${missed.revision})` }],
  ]);
  expect(phone.attempts()).toHaveLength(1);

  await tap('back');
  await tapRole('radio', 'Last wrong');
  await tap('practise', 'confirm');
  expect(questionOnScreen()).toBe(missed);
});

test('a paying user browses to a topic, and a search that finds nothing says so', async () => {
  await createPhone({ paid: true }).launch();
  await tap('library', 'scope');
  await tapRole('button', 'Climate change and energy');
  await tap('scope-carbon-pricing');
  expect(shows('Practise · 6 questions')).toBe(true);
  await type('(?<');
  expect(shows('Nothing found')).toBe(true);
});

test('a card starts its questions, whose explanations link back to it', async () => {
  const card = bank.cards.find(({ id }) => id === 'bod-cod-do');
  await createPhone({ paid: true }).launch();
  await tap('library');
  await type('ｂｏｄ cod');
  await tap('search-result');
  expect([card.difference, ...card.rows.flatMap(({ cells }) => cells)].map(shows)).not.toContain(
    false,
  );
  await tapRole('button', /^Practise/);
  expect(card.questionIds).toContain((await answer()).id);
  await tap('card');
  expect(shows(card.difference)).toBe(true);
});

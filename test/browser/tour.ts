import { FORMS } from '../../src/domain/question';
import { bank } from '../support/bank';
import { historyAsking } from '../support/history';

export const longest = (items, text) =>
  items.reduce((most, item) => (text(item).length > text(most).length ? item : most));

/** Visits every screen and dialog, with the longest texts of the bank, and calls `look` at each. */
export async function tour(user, t, textSize, look) {
  const visit = async (name, ...taps) => {
    await user.tap(...taps);
    await user.page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 60))),
    );
    await look(name, user.page);
  };
  const button = (name) => user.named('button', name);

  await visit('settings', 'tab-settings', `text-size-${textSize}`);
  await visit('reminder refused', user.named('switch', t.reminder.label));
  await visit('reminder time', button(t.reminder.time));
  await visit('reset', 'confirm', 'reset');
  await user.tap('cancel');
  for (const [id, title] of Object.entries(t.legal)) {
    await visit(id, button(title));
    await user.tap('back');
  }
  await visit('empty analysis', 'tab-analysis');
  await visit('free home', 'tab-home');
  await visit('plan', 'plan-edit');
  await visit('free explanation', 'back', 'start', 'choice-0');
  await visit('close', 'next', 'close');
  await visit('free analysis', 'confirm', 'tab-analysis');
  await visit('free field', 'accuracy-6');
  await visit('free library', 'back', 'tab-home', 'library');
  await visit('premium', 'back', 'mode-90');
  await visit('purchased', 'buy');
  await user.tap('back');

  const wordiest = FORMS.map((form) =>
    longest(
      bank.questions.filter((question) => question.form === form),
      ({ stem, choices }) => stem + choices.join(''),
    ),
  );
  await user.restore(historyAsking(wordiest, { textSize, examDate: '2099-07-15' }));
  await visit('home', 'mode-90', 'exam-conditions');
  await user.tap('resume');
  for (const [at, form] of FORMS.entries()) {
    await visit(form);
    await user.answer(at % 4 === 0);
    await visit(`${form} explained`);
    await user.tap('next');
  }
  await visit('summary');
  await visit('reading', 'summary-question');
  await visit(
    'exam',
    'back',
    'home',
    'start',
    'choice-1',
    user.named('checkbox', t.exam.markSpoken),
  );
  await visit('exam grid', 'grid');
  await visit('hand in', 'hand-in');
  await visit('mock summary', 'confirm');
  await user.tap('home', 'tab-analysis');
  await user.find('forecast').scrollIntoViewIfNeeded();
  await visit('analysis');
  await visit('field', 'accuracy-5');
  await visit('library', 'back', 'tab-home', 'library');
  await visit('fields', 'scope');
  await visit('cards', 'cancel', user.named('radio', t.library.shelves.cards));
  await user.find('search').fill(longest(bank.cards, (card) => card.title).title);
  await visit('card', 'search-result');

  const secondTab = await user.page.context().newPage();
  await secondTab.goto(user.page.url());
  await secondTab.getByText(t.trouble.launchTitle).waitFor();
  await look('launch failure', secondTab);
}

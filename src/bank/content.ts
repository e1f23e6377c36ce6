import cards1 from '../../content/cards/field-1.json';
import cards2 from '../../content/cards/field-2.json';
import cards3 from '../../content/cards/field-3.json';
import cards4 from '../../content/cards/field-4.json';
import cards5 from '../../content/cards/field-5.json';
import cards6 from '../../content/cards/field-6.json';
import laws from '../../content/laws.json';
import questions1 from '../../content/questions/field-1.json';
import questions2 from '../../content/questions/field-2.json';
import questions3 from '../../content/questions/field-3.json';
import questions4 from '../../content/questions/field-4.json';
import questions5 from '../../content/questions/field-5.json';
import questions6 from '../../content/questions/field-6.json';
import synonyms from '../../content/synonyms.json';
import topics from '../../content/topics.json';

/** What the app ships, not yet validated. */
export const content: unknown = {
  questions: [questions1, questions2, questions3, questions4, questions5, questions6].flat(),
  cards: [cards1, cards2, cards3, cards4, cards5, cards6].flat(),
  topics,
  laws,
  synonyms,
};

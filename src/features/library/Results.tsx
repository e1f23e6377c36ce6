import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, type ListRenderItem } from 'react-native';

import type { Listing } from '../../bank/browse';
import { useStat } from '../../context/useStat';
import type { Card } from '../../domain/card';
import type { Question } from '../../domain/question';
import { CardRow } from '../../parts/CardRow';
import { QuestionRow } from '../../parts/QuestionRow';
import { Teaser } from '../../parts/Teaser';
import { lastVerdict } from '../../parts/verdict';
import { useStrings } from '../../strings/strings';
import { Empty } from '../../ui/Empty';
import { layout, MARGIN } from '../../ui/theme';

function QuestionResult({ question }: { question: Question }): ReactElement {
  const stat = useStat(question.id);
  return (
    <QuestionRow
      testID="search-result"
      question={question}
      verdict={lastVerdict(stat)}
      flagged={stat.flagged}
    />
  );
}

const renderItem: ListRenderItem<Card | Question> = ({ item }) =>
  'rows' in item ? (
    <CardRow testID="search-result" card={item} />
  ) : (
    <QuestionResult question={item} />
  );

interface Props {
  listing: Listing;
  query: string;
  /** Scrolls away above the results. */
  children: ReactNode;
}

export function Results({ listing, query, children }: Props): ReactElement {
  const { cards, questions, lockedCards, lockedQuestions } = listing;
  const t = useStrings();
  const list = useRef<FlatList<Card | Question>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  const locked = [
    ...(lockedQuestions > 0 ? [t.common.questions(lockedQuestions)] : []),
    ...(lockedCards > 0 ? [t.library.cardCount(lockedCards)] : []),
  ];
  return (
    <FlatList
      ref={list}
      data={[...cards, ...questions]}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {children}
          {locked.length > 0 && <Teaser label={t.library.locked(locked.join(' + '))} />}
        </>
      }
      ListEmptyComponent={
        <Empty
          icon="search"
          title={t.library.emptyTitle}
          text={locked.length > 0 ? t.library.emptyWhileLocked : t.library.empty}
        />
      }
      initialNumToRender={7}
      windowSize={3}
      // A browser takes any scroll for a drag, even the jump to the top that follows a keystroke.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: MARGIN } });

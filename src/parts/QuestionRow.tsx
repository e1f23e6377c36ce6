import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess } from '../context/app';
import { useStack, type StackRoutes } from '../context/routes';
import type { Question } from '../domain/question';
import { useStrings } from '../strings/strings';
import { LineMark } from '../ui/Roundel';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';
import { VERDICTS, type Verdict } from './verdict';

interface Props {
  question: Question;
  verdict: Verdict;
  flagged?: boolean;
  asked?: StackRoutes['Reading']['asked'];
  testID?: string;
}

/** A question in a list. It opens the explanation. */
export const QuestionRow = memo(function QuestionRow({
  question,
  verdict,
  flagged,
  asked,
  testID,
}: Props): ReactElement {
  const access = useAccess();
  const stack = useStack();
  const t = useStrings();
  const { icon, colour } = VERDICTS[verdict];
  return (
    <Row
      testID={testID}
      trail={null}
      onPress={() => stack.navigate('Reading', { questionId: question.id, asked })}
    >
      <View style={layout.row}>
        <LineMark fieldId={question.fieldId} />
        <Text variant="tag" colour="muted" japanese style={layout.fill}>
          {access.topicName(question.topic)}
        </Text>
        {flagged && <Tag icon="flag" text={t.library.shelves.flagged} />}
        {(asked || verdict !== 'blank') && (
          <Tag icon={icon} colour={colour} text={t.explanation[verdict]} />
        )}
      </View>
      <Text japanese numberOfLines={2}>
        {question.stem}
      </Text>
    </Row>
  );
});

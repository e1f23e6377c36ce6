import { memo, type ReactElement } from 'react';

import { useStack } from '../context/routes';
import type { Card } from '../domain/card';
import { Icon } from '../ui/Icon';
import { lineColour } from '../ui/Roundel';
import { LabelRow } from '../ui/Row';

export const CardRow = memo(function CardRow({
  card,
  testID,
}: {
  card: Card;
  testID?: string;
}): ReactElement {
  const stack = useStack();
  return (
    <LabelRow
      testID={testID}
      japanese
      lead={<Icon name="card" colour={lineColour(card.fieldId)} />}
      label={card.title}
      note={card.rows.map(({ term }) => term).join(' / ')}
      onPress={() => stack.navigate('Card', { cardId: card.id })}
    />
  );
});

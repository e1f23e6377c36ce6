import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FieldId } from '../../domain/question';
import { useStrings } from '../../strings/strings';
import { Roundel } from '../../ui/Roundel';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';

export function FieldLine({ fieldId }: { fieldId: FieldId }): ReactElement {
  return (
    <View style={layout.row}>
      <Roundel fieldId={fieldId} size={26} />
      <Text variant="tag" colour="muted" style={layout.fill}>
        {useStrings().fields[fieldId]}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PASS_MARK, percentOf, type FieldScore, type Score } from '../domain/score';
import { useStrings } from '../strings/strings';
import { Meter } from '../ui/charts/Meter';
import { lineColour, Roundel } from '../ui/Roundel';
import { Text } from '../ui/Text';
import { layout } from '../ui/theme';

export function percentText(score: Score): string {
  const percent = percentOf(score);
  return percent === null ? '—' : `${percent}%`;
}

/** A field's score as a bar against the pass mark. */
export function FieldBar({ score, note }: { score: FieldScore; note: string }): ReactElement {
  const t = useStrings();
  const share = (percentOf(score) ?? 0) / 100;
  return (
    <View>
      <View style={layout.row}>
        <Roundel fieldId={score.fieldId} size={36} />
        <View style={layout.fill}>
          <Text variant="label">{t.fields[score.fieldId]}</Text>
          <View style={layout.row}>
            <Text variant="note" colour="muted" style={layout.fill}>
              {note}
            </Text>
            <Text variant="heading">{percentText(score)}</Text>
          </View>
        </View>
      </View>
      <Meter parts={[{ share, colour: lineColour(score.fieldId) }]} mark={PASS_MARK / 100} />
    </View>
  );
}

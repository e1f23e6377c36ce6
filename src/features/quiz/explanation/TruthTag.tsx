import type { ReactElement } from 'react';

import { VERDICTS } from '../../../parts/verdict';
import { useStrings } from '../../../strings/strings';
import { Tag } from '../../../ui/Tag';

export function TruthTag({ isTrue }: { isTrue: boolean }): ReactElement {
  const { icon, colour } = VERDICTS[isTrue ? 'correct' : 'wrong'];
  return <Tag icon={icon} colour={colour} text={useStrings().explanation.truth(isTrue)} />;
}

import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Scope } from '../../bank/browse';
import { useAccess } from '../../context/app';
import { FIELD_IDS, type FieldId } from '../../domain/question';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { LineMark, Roundel } from '../../ui/Roundel';
import { LabelRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

/** First a field, then one of its topics. */
function ScopeSheet({
  onChange,
  onClose,
}: {
  onChange(scope: Scope): void;
  onClose(): void;
}): ReactElement {
  const { topics } = useAccess();
  const t = useStrings();
  const [fieldId, setFieldId] = useState<FieldId>();

  function onPick(scope: Scope): void {
    onChange(scope);
    onClose();
  }

  const cancel = (
    <Button testID="cancel" kind="secondary" label={t.common.cancel} onPress={onClose} />
  );
  return (
    <Sheet title={fieldId ? t.fields[fieldId] : t.library.scope} onClose={onClose} actions={cancel}>
      <View>
        <LabelRow
          label={fieldId ? t.library.allTopics : t.library.allFields}
          trail={null}
          onPress={() => onPick({ fieldId })}
        />
        {fieldId
          ? topics
              .filter((topic) => topic.fieldId === fieldId)
              .map(({ id, name }) => (
                <LabelRow
                  key={id}
                  testID={`scope-${id}`}
                  japanese
                  lead={<LineMark fieldId={fieldId} />}
                  label={name}
                  trail={null}
                  onPress={() => onPick({ fieldId, topic: id })}
                />
              ))
          : FIELD_IDS.map((id) => (
              <LabelRow
                key={id}
                lead={<Roundel fieldId={id} />}
                label={t.fields[id]}
                onPress={() => setFieldId(id)}
              />
            ))}
      </View>
    </Sheet>
  );
}

export const ScopePicker = memo(function ScopePicker({
  value: { fieldId, topic },
  onChange,
}: {
  value: Scope;
  onChange(scope: Scope): void;
}): ReactElement {
  const access = useAccess();
  const t = useStrings();
  const dialogs = useDialogs();
  return (
    <LabelRow
      testID="scope"
      lead={
        fieldId ? <Roundel fieldId={fieldId} size={26} /> : <Icon name="grid" colour="accent" />
      }
      trail={<Icon name="down" colour="muted" size={20} />}
      label={fieldId ? t.fields[fieldId] : t.library.allFields}
      note={topic && access.topicName(topic)}
      onPress={() => dialogs.present((close) => <ScopeSheet onChange={onChange} onClose={close} />)}
    />
  );
});

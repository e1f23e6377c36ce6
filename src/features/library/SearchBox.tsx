import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { useStrings } from '../../strings/strings';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { layout, RADIUS, TARGET, themed, usePalette } from '../../ui/theme';

const LONGEST_QUERY = 200;

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange(value: string): void;
}): ReactElement {
  const styles = useStyles();
  const { library } = useStrings();
  return (
    <View style={[layout.row, styles.box]}>
      <TextInput
        testID="search"
        role="searchbox"
        aria-label={library.search}
        placeholder={library.search}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        maxLength={LONGEST_QUERY}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search" colour="muted" size={20} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          colour="muted"
          label={library.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  box: { gap: 0, borderRadius: RADIUS, backgroundColor: palette.ground },
  glass: { position: 'absolute', left: 12, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingLeft: 40,
    fontSize: 16,
    color: palette.ink,
    borderRadius: RADIUS,
  },
}));

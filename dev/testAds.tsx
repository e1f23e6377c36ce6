import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AdService } from '../src/services/ads';
import { Text } from '../src/ui/Text';

function EmptySlot(): ReactElement {
  return (
    <View style={styles.slot}>
      <Text variant="small" colour="muted">
        TEST AD SLOT 320 × 50
      </Text>
    </View>
  );
}

export const testAds: AdService = {
  Banner: EmptySlot,
  needsPrivacyOptions: () => false,
  showPrivacyOptions: async () => {},
};

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: '#7F8E86',
  },
});

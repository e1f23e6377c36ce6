import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useWindowDimensions, View } from 'react-native';

import { useApp } from '../../context/app';
import { useStack } from '../../context/routes';
import { useObserved } from '../../context/useObserved';
import { BANNER_SIZE } from '../../services/ads';
import { useStrings } from '../../strings/strings';
import { Button, IconButton } from '../../ui/Button';
import { MARGIN, TARGET, themed } from '../../ui/theme';

/** What a 360 pt phone leaves beside the banner. */
const NOTICE_WIDTH = 40;

/** The banner's space, kept whether or not an ad loads, so that nothing on Home jumps. */
export function AdSlot(): ReactElement {
  const { services, storefront } = useApp();
  // Until the store has answered, a user who looks free may be one who paid and reinstalled.
  const { checked } = useObserved(storefront.state);
  const stack = useStack();
  const styles = useStyles();
  const t = useStrings();
  const fitsBeside = useWindowDimensions().width >= BANNER_SIZE.width + NOTICE_WIDTH;
  const notice = {
    label: t.home.aboutAds,
    onPress: () => stack.navigate('Legal', { documentId: 'transmission' }),
  };
  return (
    <View style={styles.strip}>
      <View testID="ad-banner" style={BANNER_SIZE}>
        <ErrorBoundary fallback={null}>{checked && <services.ads.Banner />}</ErrorBoundary>
      </View>
      {fitsBeside ? (
        <IconButton icon="info" colour="muted" style={styles.notice} {...notice} />
      ) : (
        <Button kind="quiet" icon="info" {...notice} />
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  notice: { minWidth: NOTICE_WIDTH, maxWidth: TARGET, flexGrow: 1 },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -MARGIN,
    marginTop: -12,
    paddingVertical: 6,
    backgroundColor: palette.sunken,
  },
}));

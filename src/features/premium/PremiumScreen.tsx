import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess, useApp } from '../../context/app';
import type { ScreenProps } from '../../context/routes';
import { useObserved } from '../../context/useObserved';
import { BackSign } from '../../parts/BackSign';
import { StoreNotice } from '../../parts/StoreNotice';
import type { StorefrontState } from '../../premium/storefront';
import type { Strings } from '../../strings/en';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { LabelRow } from '../../ui/Row';
import { Body, Footer, Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { Benefits } from './Benefits';

function buyLabel({ activity, product }: StorefrontState, { premium }: Strings): string {
  if (activity !== 'idle') return premium.waiting;
  if (product.status === 'on-sale') return premium.buy(product.price);
  return product.status === 'loading' ? premium.loadingPrice : premium.buyPlain;
}

function Checkout(): ReactElement {
  const { storefront } = useApp();
  const state = useObserved(storefront.state);
  const { status } = state.product;
  const t = useStrings();
  useEffect(() => void storefront.loadPrice(), [storefront]);
  const hasNoPrice = status !== 'on-sale' && status !== 'loading';
  return (
    <>
      {hasNoPrice && !state.notice && <Notice tone="bad" text={t.premium.notices[status]} />}
      <View style={layout.row}>
        {hasNoPrice && (
          <Button
            kind="secondary"
            label={t.common.retry}
            onPress={storefront.loadPrice}
            style={layout.fill}
          />
        )}
        <Button
          testID="buy"
          label={buyLabel(state, t)}
          disabled={status !== 'on-sale' || state.activity !== 'idle'}
          onPress={storefront.buy}
          style={layout.fill}
        />
      </View>
    </>
  );
}

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>): ReactElement {
  const { storefront } = useApp();
  const { activity } = useObserved(storefront.state);
  const { premium } = useAccess();
  const t = useStrings();
  return (
    <Screen>
      <BackSign title={t.common.premium} />
      <Body>
        <View style={layout.stack}>
          <Text variant="figure" level={2}>
            {t.premium.headline}
          </Text>
          <View style={layout.row}>
            <Tag
              text={premium ? t.premium.active : t.premium.once}
              colour="onSignal"
              tint="signal"
            />
          </View>
        </View>
        <View>
          <Benefits />
          <LabelRow
            label={t.legal.commerce}
            onPress={() => navigation.navigate('Legal', { documentId: 'commerce' })}
          />
        </View>
      </Body>
      <Footer>
        <StoreNotice />
        {premium ? <Button label={t.common.done} onPress={navigation.goBack} /> : <Checkout />}
        <Button
          testID="restore"
          kind="quiet"
          label={t.premium.restore}
          disabled={activity !== 'idle'}
          onPress={storefront.restore}
        />
      </Footer>
    </Screen>
  );
}

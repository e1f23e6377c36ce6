import type { LegalSection } from '../../domain/legal';
import type { Particulars } from './particulars';

const GOOGLE_POLICY = 'https://policies.google.com/privacy';
const APPLE_POLICY = 'https://www.apple.com/legal/privacy/';

export const transmission = {
  ja: (owner: Particulars): LegalSection[] => [
    {
      heading: 'このページについて',
      body: '電気通信事業法第27条の12（外部送信規律）に沿って、このアプリの利用中に端末から外部へ送られる情報を公表します。学習記録は送られません。',
    },
    {
      heading: '広告：送信先',
      body: `Google LLC（AdMobと、同意を確認するUser Messaging Platform）\n${GOOGLE_POLICY}`,
    },
    {
      heading: '広告：送られる情報',
      body: '・IPアドレス（おおよその地域の推定に使われることがあります）\n・広告IDなどの端末の識別子\n・アプリの起動、広告の表示やタップなどの操作情報\n・起動時間や不具合などの診断情報\n・広告についての同意の状況',
    },
    {
      heading: '広告：利用目的',
      body: '運営者：無料版に広告を表示し、その収益でアプリを提供するため。\nGoogle：広告の配信、分析、不正の防止のため。',
    },
    {
      heading: '広告：送信を止めるには',
      body: 'プレミアムでは広告の機能を起動しないため、これらの情報は送られません。Androidでは、端末の設定から広告IDをリセットまたは削除できます。iPhoneでは、このアプリはトラッキングの許可を求めず、広告識別子（IDFA）を使いません。',
    },
    {
      heading: '購入：送信先',
      body: `iPhone：Apple Inc.（App Store）\n${APPLE_POLICY}\n\nAndroid：Google LLC（Google Play）\n${GOOGLE_POLICY}`,
    },
    {
      heading: '購入：送られる情報',
      body: '・アプリと商品の識別子\n・取引の識別子\n・ストアが管理するアカウントと端末の情報',
    },
    {
      heading: '購入：利用目的',
      body: '運営者：価格の表示と、プレミアムの購入、復元、購入状態の確認のため。\nAppleとGoogle：決済、購入履歴の管理、不正の防止のため。',
    },
    { heading: 'お問い合わせ', body: `運営者：${owner.name}\n連絡先：${owner.email}` },
  ],
  en: (owner: Particulars): LegalSection[] => [
    {
      heading: 'About this notice',
      body: "Following Article 27-12 of Japan's Telecommunications Business Act, this notice lists what your device sends to others while you use the app. Study records are never sent.",
    },
    {
      heading: 'Ads: recipient',
      body: `Google LLC (AdMob, and the User Messaging Platform, which asks for consent)\n${GOOGLE_POLICY}`,
    },
    {
      heading: 'Ads: what is sent',
      body: '• Your IP address, which can reveal your approximate area\n• Device identifiers, such as the advertising ID\n• Interactions, such as app launches, ad views and taps\n• Diagnostic information, such as launch time and faults\n• The state of your consent to ads',
    },
    {
      heading: 'Ads: purposes',
      body: 'The operator: to show an ad in the free version, which pays for the app.\nGoogle: advertising, analytics and fraud prevention.',
    },
    {
      heading: 'Ads: how to stop it',
      body: "With Premium the ad software is not started, so none of this is sent. On Android you can reset or delete the advertising ID in the device's settings. On an iPhone the app does not ask to track you and does not use the advertising identifier (IDFA).",
    },
    {
      heading: 'Purchases: recipient',
      body: `iPhone: Apple Inc. (App Store)\n${APPLE_POLICY}\n\nAndroid: Google LLC (Google Play)\n${GOOGLE_POLICY}`,
    },
    {
      heading: 'Purchases: what is sent',
      body: '• Identifiers of the app and the product\n• The identifier of the transaction\n• Account and device information that the store holds',
    },
    {
      heading: 'Purchases: purposes',
      body: 'The operator: to show the price, and to sell, restore and check Premium.\nApple and Google: payment, purchase history and fraud prevention.',
    },
    { heading: 'Contact', body: `Operator: ${owner.name}\nEmail: ${owner.email}` },
  ],
};

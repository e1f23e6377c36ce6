import type { LegalSection } from '../../domain/legal';
import type { Particulars } from './particulars';

export const commerce = {
  ja: (owner: Particulars): LegalSection[] => [
    { heading: '販売事業者', body: owner.name },
    { heading: '代表者または責任者', body: owner.representative },
    { heading: '所在地', body: owner.address },
    { heading: '電話番号', body: owner.phone },
    { heading: 'メールアドレス', body: owner.email },
    {
      heading: '販売価格',
      body: 'プレミアムの画面とストアの購入画面に表示される価格（日本では消費税込み）です。買い切りで、継続的な課金はありません。',
    },
    {
      heading: '代金以外の費用',
      body: 'アプリのダウンロードや購入にかかる通信料は、お客様のご負担です。',
    },
    {
      heading: '支払方法と支払時期',
      body: 'App StoreまたはGoogle Playで選んだ方法により、購入時にお支払いいただきます。引き落としの時期は、それぞれの支払方法の定めによります。',
    },
    {
      heading: '提供時期',
      body: '支払いが完了すると、すぐにご利用いただけます。承認待ちやコンビニ払いの場合は、ストアが支払いを確認したあとです。',
    },
    {
      heading: '返品と返金',
      body: 'デジタルコンテンツのため、購入後のお客様の都合による返品やキャンセルはお受けできません。返金は、購入したストアの規定と手続きによります。不具合があるときは、上記のメールアドレスにご連絡ください。返金されるとプレミアムは使えなくなりますが、学習記録は残ります。',
    },
    {
      heading: '動作環境',
      body: 'iOS 16.4以降のiPhone、またはGoogle Playが使えるAndroid 7.0以降の端末。購入と復元にはインターネット接続が必要です。',
    },
  ],
  en: (owner: Particulars): LegalSection[] => [
    { heading: 'Seller', body: owner.name },
    { heading: 'Person responsible', body: owner.representative },
    { heading: 'Address', body: owner.address },
    { heading: 'Phone', body: owner.phone },
    { heading: 'Email', body: owner.email },
    {
      heading: 'Price',
      body: "The price shown on the Premium screen and on the store's payment sheet, which in Japan includes consumption tax. It is a one-time purchase with no recurring charge.",
    },
    {
      heading: 'Other costs',
      body: 'You pay any network charges for downloading the app and making the purchase.',
    },
    {
      heading: 'How and when you pay',
      body: "You pay when you buy, by the method that you choose in the App Store or Google Play. That method's terms decide when you are billed.",
    },
    {
      heading: 'Delivery',
      body: 'Premium is available as soon as payment is complete. A purchase that awaits approval or payment at a convenience store is delivered once the store confirms it.',
    },
    {
      heading: 'Returns and refunds',
      body: 'Premium is digital content, so it cannot be returned or cancelled for a change of mind. Refunds follow the rules and procedure of the store where you bought it. If something does not work, write to the address above. A refund ends Premium and keeps your study records.',
    },
    {
      heading: 'Supported devices',
      body: 'An iPhone with iOS 16.4 or later, or a device with Android 7.0 or later and Google Play. Buying and restoring need an internet connection.',
    },
  ],
};

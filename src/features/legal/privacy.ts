import type { LegalSection } from '../../domain/legal';
import type { Particulars } from './particulars';

export const privacy = {
  ja: (owner: Particulars): LegalSection[] => [
    {
      heading: '基本方針',
      body: 'このアプリにアカウント登録はなく、運営者はサーバーを持ちません。学習記録が運営者に送られることはありません。端末の位置情報や連絡先にもアクセスしません。アプリが通信するのは、購入とその確認、無料版での広告の表示のときだけです。',
    },
    {
      heading: '端末に保存する情報',
      body: '解答の履歴などの学習記録、設定、プレミアムの購入状態を、端末内のデータベースに保存します。学習記録は設定からリセットでき、アプリを削除するとすべて消えます。\n\niPhoneでは、iCloudなどへの端末のバックアップにこれらの情報が含まれることがあります。Androidでは、Googleドライブへの自動バックアップの対象から外しています。',
    },
    {
      heading: 'バックアップファイル',
      body: 'バックアップを書き出すと、学習記録と設定を収めたファイルが作られ、ご自身で選んだ保存先やアプリに渡されます。ファイルは暗号化されません。読み込むときは、選んだファイルだけを端末内で処理します。',
    },
    {
      heading: '広告（無料版のみ）',
      body: 'ホーム画面に、Google LLCのAdMobによる広告を表示します。その際、IPアドレス、端末の識別子、アプリや広告の操作情報、診断情報がGoogleに送られ、広告の配信、分析、不正の防止に使われます。IPアドレスから、おおよその地域が推定されることがあります。\n\n要求するのはパーソナライズされない広告だけです。同意が必要な地域では、広告を表示する前に同意を確認し、あとから設定で変更できます。プレミアムでは広告の機能を起動しません。詳しくは外部送信についてのページをご覧ください。',
    },
    {
      heading: '購入',
      body: '支払いはApp StoreまたはGoogle Playが処理します。アプリは、起動したときやアプリに戻ったときなどに購入の有無をストアに問い合わせ、結果を端末に保存します。氏名やカード番号をアプリが受け取ることはありません。',
    },
    {
      heading: 'リマインダー',
      body: 'リマインダーをオンにしたときだけ、通知の許可を求めます。通知は端末内で予約され、通信は行いません。',
    },
    {
      heading: '誤りの報告とお問い合わせ',
      body: '誤りの報告やお問い合わせでは、メールアプリまたは共有画面に下書きを開きます。ご自身で送信しない限り、何も送られません。届いたメールアドレスと内容は、返信と、問題やアプリの改善にだけ使い、法令に基づく場合を除いて第三者に提供しません。開示、訂正、削除のご希望や苦情は、下記の連絡先で受け付けます。',
    },
    {
      heading: 'このポリシーの変更',
      body: `変更は、アプリの更新と次のページでお知らせします。\n${owner.policyUrl}`,
    },
    {
      heading: '運営者',
      body: `名称：${owner.name}\n責任者：${owner.representative}\n所在地：${owner.address}\n連絡先：${owner.email}`,
    },
  ],
  en: (owner: Particulars): LegalSection[] => [
    {
      heading: 'In short',
      body: "The app has no accounts and its operator has no server. Your study records are never sent to the operator, and the app does not access your device's location or contacts. It uses the network only to make and check a purchase and, in the free version, to show an ad.",
    },
    {
      heading: 'What is kept on your device',
      body: 'Your study records, your settings and whether you have Premium are kept in a database on your device. You can reset the records in Settings, and deleting the app removes everything.\n\nOn an iPhone, a device backup such as iCloud can include this data. On Android it is left out of automatic backups to Google Drive.',
    },
    {
      heading: 'Backup files',
      body: 'Exporting a backup makes a file of your study records and settings and hands it to the place or app that you choose. The file is not encrypted. Importing reads only the file that you pick, on your device.',
    },
    {
      heading: 'Ads (free version only)',
      body: 'Home shows an ad from AdMob, a service of Google LLC. Google then receives your IP address, device identifiers, interactions with the app and the ad, and diagnostic information, and uses them for advertising, analytics and fraud prevention. An IP address can reveal your approximate area.\n\nThe app asks only for non-personalised ads. Where consent is required, you are asked before any ad is shown and can change your answer in Settings. With Premium the ad software is not started. The external transmission notice has the details.',
    },
    {
      heading: 'Purchases',
      body: 'The App Store or Google Play handles payment. At times such as when you open or return to the app, it asks the store whether you have bought Premium and keeps the answer on your device. The app never receives your name or card number.',
    },
    {
      heading: 'The reminder',
      body: 'The app asks to show notifications only if you turn the reminder on. It is scheduled on your device and uses no network.',
    },
    {
      heading: 'Reports and questions',
      body: 'Reporting a mistake or contacting us opens a draft in your mail app or the share sheet. Nothing is sent unless you send it. We use your address and message only to reply and to improve the questions and the app, and give them to nobody else unless the law requires it. Write to the contact below to see, correct or delete them, or to complain.',
    },
    {
      heading: 'Changes to this policy',
      body: `Changes appear in updates to the app and on this page:\n${owner.policyUrl}`,
    },
    {
      heading: 'Operator',
      body: `Name: ${owner.name}\nPerson responsible: ${owner.representative}\nAddress: ${owner.address}\nContact: ${owner.email}`,
    },
  ],
};

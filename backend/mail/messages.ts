import {CODE_LIFETIME_MINUTES} from '@aotoji/books/api/auth';
import type {Language} from '@aotoji/books/language';

export interface MailContent {
  subject: string;
  text: string;
}

const JAPANESE = {
  subjectPrefix: '【あおとじ】',
  codeSubjects: {
    signUp: 'アカウント登録の確認コード',
    signIn: 'ログインの確認コード',
    reset: 'パスワード再設定の確認コード',
    mfaSetup: '2段階認証の設定の確認コード',
  },
  codeInstruction: `次のコードを${CODE_LIFETIME_MINUTES}分以内にアプリへ入力してください。`,
  codeWarning: 'このコードは誰にも教えないでください。',
  ifUnexpected: 'お心当たりがない場合は、このメールを破棄してください。',
  ifUnexpectedSignIn:
    'お心当たりがない場合は、パスワードが知られています。すぐに変更してください。',
  notices: {
    alreadyRegistered: {
      subject: 'このメールアドレスは登録済みです',
      text: 'このメールアドレスのアカウントはすでにあります。アプリの最初の画面からログインしてください。パスワードの再設定も同じ画面からできます。',
    },
    notRegistered: {
      subject: 'このメールアドレスは登録されていません',
      text: 'パスワード再設定のご依頼がありましたが、このメールアドレスのアカウントはありません。別のアドレスで登録していないかお確かめください。',
    },
  },
};

const ENGLISH: typeof JAPANESE = {
  subjectPrefix: '[Aotoji] ',
  codeSubjects: {
    signUp: 'Your sign-up code',
    signIn: 'Your sign-in code',
    reset: 'Your password reset code',
    mfaSetup: 'Your code to turn on two-step sign-in',
  },
  codeInstruction: `Enter this code in the app within ${CODE_LIFETIME_MINUTES} minutes.`,
  codeWarning: 'Do not give this code to anyone.',
  ifUnexpected: 'If this was not you, you can ignore this message.',
  ifUnexpectedSignIn: 'If this was not you, someone knows your password. Change it now.',
  notices: {
    alreadyRegistered: {
      subject: 'You already have an account',
      text: 'This address already has an account. Sign in from the first screen of the app, where you can also reset your password.',
    },
    notRegistered: {
      subject: 'No account uses this address',
      text: 'We were asked to reset a password, but no account uses this address. Check whether you signed up with another one.',
    },
  },
};

const TEXTS: Record<Language, typeof JAPANESE> = {ja: JAPANESE, en: ENGLISH};

export type CodePurpose = keyof typeof JAPANESE.codeSubjects;

export function composeCodeMail(
  purpose: CodePurpose,
  code: string,
  language: Language,
): MailContent {
  const texts = TEXTS[language];
  const advice = purpose === 'signIn' ? texts.ifUnexpectedSignIn : texts.ifUnexpected;
  return {
    subject: texts.subjectPrefix + texts.codeSubjects[purpose],
    text: `${texts.codeInstruction}\n\n${code}\n\n${texts.codeWarning}\n${advice}\n`,
  };
}

export function composeNoticeMail(
  notice: keyof typeof JAPANESE.notices,
  language: Language,
): MailContent {
  const {subjectPrefix, notices, ifUnexpected} = TEXTS[language];
  const {subject, text} = notices[notice];
  return {subject: subjectPrefix + subject, text: `${text}\n\n${ifUnexpected}\n`};
}

export const auth = {
  signIn: 'ログイン',
  signOut: 'ログアウト',
  email: 'メールアドレス',
  password: 'パスワード',
  errors: {invalid_credentials: 'メールアドレスかパスワードが違います。入力を確かめてください。'},
};

export const TEST_LOGIN_PASSWORD = 'aotoji-local-login';

export const TEST_LOGINS = {
  free: {email: 'free@example.com', description: 'A new user on the Free plan'},
  premium: {
    email: 'premium@example.com',
    description: 'Premium, with last year’s books and receipts',
  },
  web: {email: 'web@example.com', description: 'Standard, managed on the web'},
};

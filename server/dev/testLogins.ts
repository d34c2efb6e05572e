export interface TestLogin {
  email: string;
  password: string;
  displayName: string;
  language: 'en' | 'zh';
  role: 'user' | 'admin';
  emailVerified: boolean;
}

const DEFAULTS = {
  password: 'sayso-dev-password',
  language: 'en',
  role: 'user',
  emailVerified: true,
} as const;

/** The accounts that the development server seeds. */
export const TEST_LOGINS = {
  creator: { ...DEFAULTS, email: 'mara@example.com', displayName: 'Mara Lindqvist' },
  admin: { ...DEFAULTS, email: 'admin@example.com', displayName: 'Noor Haddad', role: 'admin' },
  unverified: {
    ...DEFAULTS,
    email: 'unverified@example.com',
    displayName: 'Sam Whitlock',
    emailVerified: false,
  },
  tomas: { ...DEFAULTS, email: 'tomas@example.com', displayName: 'Tomás Ferreira' },
  priya: { ...DEFAULTS, email: 'priya@example.com', displayName: 'Priya Raman' },
  kwame: { ...DEFAULTS, email: 'kwame@example.com', displayName: 'Kwame Boateng' },
  xiaoyu: { ...DEFAULTS, email: 'xiaoyu@example.com', displayName: '林晓雨', language: 'zh' },
  zihao: { ...DEFAULTS, email: 'zihao@example.com', displayName: '陈子豪', language: 'zh' },
} satisfies Record<string, TestLogin>;

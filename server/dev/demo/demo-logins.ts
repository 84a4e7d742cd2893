export const DEMO_PASSWORD = 'cuebook-demo';

export const DEMO_OWNER = {
  email: 'alex@northlight.test',
  displayName: 'Alex Moreau',
  role: 'Owner',
};

export const DEMO_MEMBER = {
  email: 'sam@northlight.test',
  displayName: 'Sam Okafor',
  role: 'Member',
};

export const DEMO_LOGINS = [DEMO_OWNER, DEMO_MEMBER];

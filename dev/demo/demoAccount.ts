export const DEMO_ACCOUNT = {
  email: 'coach@airmark.example',
  password: 'airmark-demo',
};

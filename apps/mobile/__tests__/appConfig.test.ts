import createAppConfig from '../app.config';

function setEnvironment(mode: 'development' | 'production', apiUrl: string) {
  Object.assign(process.env, { NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });
}

it.each(['', 'api.example.com', 'http://api.example.com'])(
  'refuses a release with the API URL %j',
  apiUrl => {
    setEnvironment('production', apiUrl);

    expect(createAppConfig).toThrow('requires an https EXPO_PUBLIC_API_URL');
  },
);

it('accepts a release with an https API URL', () => {
  setEnvironment('production', 'https://api.example.com');

  expect(createAppConfig().name).toBe('Airmark');
});

it('accepts a development build with an http API URL', () => {
  setEnvironment('development', 'http://localhost:8080');

  expect(createAppConfig().name).toBe('Airmark');
});

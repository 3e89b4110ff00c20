import configureApp from './app.config';

function evaluateConfig(apiUrl: string) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return configureApp({ config: {} });
}

test.each(['', 'http://api.example.com', 'https://'])(
  'a build fails with the API URL "%s"',
  (apiUrl) => {
    expect(() => evaluateConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  },
);

test('an https API URL is passed to the app', () => {
  expect(evaluateConfig('https://api.example.com').extra).toEqual({
    apiUrl: 'https://api.example.com',
  });
});

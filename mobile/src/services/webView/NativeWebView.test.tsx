import { renderAsync, screen } from '@testing-library/react-native';

import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ base64: async () => 'AAEC' })) }));

async function renderWebView(onLinkPress = jest.fn()) {
  const source = { html: '<html><head></head><body>Story</body></html>' };
  await renderAsync(
    <NativeWebView source={source} accessibilityLabel="Page" onLinkPress={onLinkPress} />,
  );
  return (await screen.findByLabelText('Page')).props;
}

test('the page is given the app font', async () => {
  const { source } = await renderWebView();

  expect(source.html).toContain(
    'font-weight:700;src:url("data:font/ttf;base64,AAEC")}</style></head>',
  );
});

test.each([
  ['about:blank', true],
  ['about:blank#footnote', true],
  ['https://example.com', false],
])('loading %s inside the view is allowed: %s', async (url, isAllowed) => {
  const { onShouldStartLoadWithRequest } = await renderWebView();

  expect(onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('a link is passed to onLinkPress', async () => {
  const onLinkPress = jest.fn();
  const { onShouldStartLoadWithRequest } = await renderWebView(onLinkPress);

  onShouldStartLoadWithRequest({ url: 'https://example.com' });

  expect(onLinkPress).toHaveBeenCalledWith('https://example.com');
});

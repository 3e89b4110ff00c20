import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';

test('text has the line height of its variant', () => {
  render(<AppText variant="title">News</AppText>);

  expect(screen.getByText('News')).toHaveStyle({ lineHeight: 34 });
});

test('text that shrinks to fit has no fixed line height', () => {
  render(
    <AppText variant="title" adjustsFontSizeToFit>
      News
    </AppText>,
  );

  expect(screen.getByText('News')).not.toHaveStyle({ lineHeight: 34 });
});

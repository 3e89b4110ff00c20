import { AxiosError, type AxiosResponse } from 'axios';

import { isNotFoundError } from './errors';

test.each([
  ['the API’s 404', 404, { code: 'not_found' }, true],
  ['a proxy’s 404 page', 404, '<html>Not Found</html>', false],
  ['a 404 without a body', 404, null, false],
  ['another status', 500, { code: 'not_found' }, false],
])('isNotFoundError classifies %s', (_description, status, data, expectedResult) => {
  const error = new AxiosError('Request failed');
  error.response = { status, data } as AxiosResponse;

  expect(isNotFoundError(error)).toBe(expectedResult);
});

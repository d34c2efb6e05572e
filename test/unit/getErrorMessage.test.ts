import { createI18n } from '@/i18n/createI18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { errors } from '@/i18n/messages/errors';
import { RequestError } from '@/utils/requestError';

import specification from '../../server/openapi.json';

const { t } = createI18n('en');

test('has a message for every error code of the server', () => {
  const codes = specification.components.schemas.ErrorCode.enum;

  expect(codes.filter((code) => !(code in errors.en))).toEqual([]);
});

test('names the remaining cooldown', () => {
  const error = new RequestError('rate_limited', { retryAfterSec: 900 });

  expect(getErrorMessage(t, error)).toBe('Too many tries. Try again in 15 min.');
});

test('gives a general message for a code from a newer server', () => {
  const error = new RequestError('future_code');

  expect(getErrorMessage(t, error)).toBe('Something went wrong. Please try again.');
});

test('never shows the technical message of an exception', () => {
  const error = new TypeError('undefined is not a function');

  expect(getErrorMessage(t, error)).toBe('Something went wrong. Please try again.');
});

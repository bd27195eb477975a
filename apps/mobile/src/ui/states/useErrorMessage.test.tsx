import { createI18n } from '@save-search/locales';
import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import '../../../test/reactSetup';
import { getResponseError } from '../../data/api/responses';
import { useErrorMessage } from './useErrorMessage';

const wrapper = ({ children }) => <I18nextProvider i18n={createI18n('en')}>{children}</I18nextProvider>;

it.each([
  [20, 'Too many tries. Try again in 1 minute.'],
  [2390, 'Too many tries. Try again in 40 minutes.'],
  [80_000, 'Too many tries. Try again in 23 hours.'],
  [undefined, 'Too many tries. Wait a while and try again.'],
])('describes a rate limit with retryAfterSeconds %s as "%s"', (retryAfterSeconds, expected) => {
  const body = JSON.stringify({ error: { code: 'rate_limited', message: '', retryAfterSeconds } });

  const { result } = renderHook(useErrorMessage, { wrapper });

  expect(result.current(getResponseError({ status: 429, body }))).toBe(expected);
});

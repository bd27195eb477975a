import { formatPhoneNumber } from './formatPhoneNumber';

it('groups a phone number inside a directional isolate', () => {
  expect(formatPhoneNumber('351912345678')).toBe('\u2068+351\u00a0912\u00a0345\u00a0678\u2069');
});

import { readConfig } from './config.ts';

const environment = {
  DATABASE_URL: 'postgres://localhost/save_search',
  PUBLIC_URL: 'https://save.example/',
  SESSION_SECRET: 's'.repeat(32),
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: 'smtp://localhost:25',
  EMAIL_FROM: 'hello@save.example',
  TRANSCRIPTION_URL: 'http://localhost:8080',
  WHATSAPP_PHONE_NUMBER: '+1 555 000 9000',
  WHATSAPP_PHONE_NUMBER_ID: '1',
  WHATSAPP_ACCESS_TOKEN: 'token',
  WHATSAPP_APP_SECRET: 'secret',
  WHATSAPP_VERIFY_TOKEN: 'token',
};

it('removes the trailing slash of the public URL', () => {
  expect(readConfig(environment).PUBLIC_URL).toBe('https://save.example');
});

it('keeps only the digits of the phone number', () => {
  expect(readConfig(environment).WHATSAPP_PHONE_NUMBER).toBe('15550009000');
});

it('names every missing or invalid variable', () => {
  expect(() => readConfig({ ...environment, SESSION_SECRET: 'short', EMAIL_FROM: '' })).toThrow(
    'SESSION_SECRET: Expected at least 32 characters\n  EMAIL_FROM: Required',
  );
});

it('rejects a public URL without TLS', () => {
  expect(() => readConfig({ ...environment, PUBLIC_URL: 'http://save.example' })).toThrow('PUBLIC_URL');
});

it('accepts a loopback public URL without TLS', () => {
  expect(readConfig({ ...environment, PUBLIC_URL: 'http://127.0.0.1:3000' }).PUBLIC_URL).toBe('http://127.0.0.1:3000');
});

it('rejects an incomplete group of variables', () => {
  expect(() => readConfig({ ...environment, ANDROID_PACKAGE_NAME: 'example.save' })).toThrow(
    'ANDROID_CERTIFICATE_FINGERPRINTS: Required with ANDROID_PACKAGE_NAME',
  );
});

import { expect, it } from 'vitest';
import { readServerConfiguration, readSmtpConfiguration } from './configuration.js';

const environment = { DATABASE_URL: 'postgres://127.0.0.1/dishbell', PUBLIC_URL: 'https://dishbell.example/' };

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(readServerConfiguration(environment).publicUrl).toBe('https://dishbell.example');
});

it('uses the default of a variable that is empty', () => {
  expect(readServerConfiguration({ ...environment, PORT: '' }).port).toBe(4000);
});

it.each([
  ['DATABASE_URL', undefined],
  ['PUBLIC_URL', 'dishbell.example'],
  ['PUBLIC_URL', 'https://dishbell.example/app'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['WEB_ROOT', 'missing-directory'],
  ['MAP_ARCHIVE_PATH', 'missing.pmtiles'],
])('names %s when its value is %s', (name, value) => {
  expect(() => readServerConfiguration({ ...environment, [name]: value })).toThrow(name);
});

it('requires SMTP_URL', () => {
  expect(() => readSmtpConfiguration({ EMAIL_FROM: 'hello@dishbell.test' })).toThrow('SMTP_URL');
});

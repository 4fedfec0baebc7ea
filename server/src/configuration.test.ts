import { expect, it } from 'vitest';
import { readServerConfiguration, readSmtpConfiguration } from './configuration.js';

const environment = { DATABASE_URL: 'postgres://127.0.0.1/dishbell', PUBLIC_URL: 'https://dishbell.example/' };

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(readServerConfiguration(environment).publicUrl).toBe('https://dishbell.example');
});

it.each([
  ['DATABASE_URL', undefined],
  ['PUBLIC_URL', 'dishbell.example'],
  ['PUBLIC_URL', 'https://dishbell.example/app'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
])('names %s when its value is %s', (name, value) => {
  expect(() => readServerConfiguration({ ...environment, [name]: value })).toThrow(name);
});

it('requires SMTP_URL', () => {
  expect(() => readSmtpConfiguration({ EMAIL_FROM: 'hello@dishbell.test' })).toThrow('SMTP_URL');
});

import { expect, it } from 'vitest';
import { readSettings } from './settings.ts';

const REQUIRED_SETTINGS = { DATABASE_URL: 'postgres://localhost/pinecap', DATA_DIRECTORY: '/data' };

it('names every missing setting', () => {
  expect(() => readSettings({})).toThrow(
    /DATABASE_URL: is required\n.*DATA_DIRECTORY: is required/,
  );
});

it('treats an empty setting as unset', () => {
  expect(readSettings({ ...REQUIRED_SETTINGS, PORT: '' }).port).toBe(3000);
});

it('listens on loopback by default', () => {
  expect(readSettings(REQUIRED_SETTINGS).host).toBe('127.0.0.1');
});

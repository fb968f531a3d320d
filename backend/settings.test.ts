import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {test} from 'node:test';
import {parseSettings} from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/aotoji',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@example.com',
  SECRET_KEY: 'ab'.repeat(32),
};

test('npm run backend names every missing setting and exits', () => {
  const {status, stderr} = spawnSync('npm', ['run', '-s', 'backend'], {
    env: {PATH: process.env.PATH},
    encoding: 'utf8',
  });

  assert.equal(status, 1);
  assert.deepEqual(stderr.match(/\w+(?=: Missing)/g), Object.keys(REQUIRED_SETTINGS));
});

test('store credentials are optional', () => {
  assert.doesNotThrow(() => parseSettings(REQUIRED_SETTINGS));
});

test('incomplete Apple credentials are named', () => {
  assert.throws(
    () => parseSettings({...REQUIRED_SETTINGS, APPLE_KEY_ID: 'ABC'}),
    /APPLE_ISSUER_ID: Required/,
  );
});

test('nobody is a store tester by default', () => {
  assert.deepEqual(parseSettings(REQUIRED_SETTINGS).STORE_TESTER_EMAILS, []);
});

test('store testers’ addresses are normalized as at sign-up', () => {
  const settings = parseSettings({
    ...REQUIRED_SETTINGS,
    STORE_TESTER_EMAILS: 'Review@Example.com, qa@example.com,',
  });

  assert.deepEqual(settings.STORE_TESTER_EMAILS, ['review@example.com', 'qa@example.com']);
});

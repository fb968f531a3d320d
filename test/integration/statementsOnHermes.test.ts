import {transformAsync} from '@babel/core';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {test} from 'node:test';
import {build} from 'vite';
import {listFixtureNames, pairWithLabels, readFixture} from '../support/statements';

const HERMES_PATH = 'node_modules/hermes-engine-cli/linux64-bin/hermes';
/** The only Hermes VM on npm is older than the app's, which has this method. */
const ARRAY_AT_POLYFILL = 'Array.prototype.at = function (index) { return this.slice(index)[0]; };';

async function bundleReader() {
  const [{output}] = await build({
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      lib: {entry: 'test/support/hermesStatementReader.ts', name: 'reader', formats: ['iife']},
    },
  });
  const {code} = await transformAsync(output[0].code, {
    filename: 'reader.js',
    configFile: false,
    compact: true,
    presets: [['module:@react-native/babel-preset', {enableBabelRuntime: false}]],
  });
  return code;
}

test(
  'Hermes reads the labelled rows in every encoding',
  {skip: process.platform !== 'linux' || process.arch !== 'x64'},
  async () => {
    const names = listFixtureNames(/\.(csv|txt)$/);
    const contents = JSON.stringify(names.map(name => [...readFixture(name)]));
    const input = `${ARRAY_AT_POLYFILL}${await bundleReader()};print(JSON.stringify(${contents}.map(reader.readBytes)));`;
    const statements = JSON.parse(
      execFileSync(HERMES_PATH, ['-w', '-'], {input, encoding: 'utf8'}),
    );
    for (const [index, name] of names.entries()) {
      const {actual, expected} = pairWithLabels(name, statements[index]);
      assert.deepEqual(actual, expected);
    }
  },
);

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

function readAndroidPermissions(environment = {}) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, ...environment },
  });
  const { manifest } = JSON.parse(output.toString())._internal.modResults.android.manifest;
  const listNames = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name']);
  return { kept: listNames(false), removed: listNames(true) };
}

test('a release build removes INTERNET, and the app itself adds only VIBRATE', () => {
  const { kept, removed } = readAndroidPermissions();
  assert.ok(removed.includes('android.permission.INTERNET'));
  assert.deepEqual(kept, ['android.permission.VIBRATE']);
});

test('a debug build keeps INTERNET', () => {
  assert.ok(
    readAndroidPermissions({ APP_VARIANT: 'debug' }).kept.includes('android.permission.INTERNET'),
  );
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds the device services, and nothing from dev, test or tools`, () => {
    const { bundle } = JSON.parse(readFileSync('dist/metadata.json', 'utf8')).fileMetadata[
      platform
    ];
    const { sources } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));
    assert.ok(sources.includes('/src/native/device-reminders.ts'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|tools)\//.test(source)),
      [],
    );
  });
}

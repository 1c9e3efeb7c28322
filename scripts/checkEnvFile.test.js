const {spawnSync} = require('node:child_process');
const {mkdtempSync, readFileSync, rmSync, writeFileSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');

const exampleText = readFileSync('.env.example', 'utf8');
const completeText = exampleText.replaceAll('=\n', '=value\n');
let envFilePath;

function runCheck() {
  return spawnSync(process.execPath, ['scripts/checkEnvFile.js'], {
    env: {ENVFILE: envFilePath},
    encoding: 'utf8',
  });
}

function expectFailure(expectedMessage) {
  expect(runCheck()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
}

beforeEach(() => {
  envFilePath = path.join(mkdtempSync(path.join(tmpdir(), 'varco-')), '.env');
});

afterEach(() => rmSync(path.dirname(envFilePath), {recursive: true}));

it('accepts a complete copy of .env.example', () => {
  writeFileSync(envFilePath, completeText);

  expect(runCheck().status).toBe(0);
});

it('refuses a server setting', () => {
  writeFileSync(envFilePath, `${completeText}SECRET_KEY=secret\n`);

  expectFailure('SECRET_KEY is not in .env.example');
});

it('refuses an empty setting', () => {
  writeFileSync(envFilePath, exampleText);

  expectFailure('GOOGLE_MAPS_API_KEY has no value');
});

it('refuses a missing file', () => {
  expectFailure('the file does not exist');
});

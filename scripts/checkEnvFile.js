// Gradle and Xcode run this before each build. react-native-config compiles the
// whole env file into the app, and does not fail when the file is missing.
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const PROJECT_DIRECTORY = path.dirname(__dirname);

function readSettings(filePath) {
  return parseEnv(readFileSync(filePath, 'utf8'));
}

function listErrors(filePath) {
  if (!existsSync(filePath)) {
    return ['the file does not exist; copy .env.example'];
  }
  const settings = readSettings(filePath);
  const expectedNames = Object.keys(
    readSettings(path.join(PROJECT_DIRECTORY, '.env.example')),
  );
  return [
    ...expectedNames
      .filter(name => !settings[name])
      .map(name => `${name} has no value`),
    ...Object.keys(settings)
      .filter(name => !expectedNames.includes(name))
      .map(name => `${name} is not in .env.example and would ship in the app`),
  ];
}

const envFilePath = path.resolve(
  PROJECT_DIRECTORY,
  process.env.ENVFILE || '.env',
);
for (const message of listErrors(envFilePath)) {
  console.error(`error: ${envFilePath}: ${message}`);
  process.exitCode = 1;
}

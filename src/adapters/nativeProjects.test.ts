import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {parseEnv} from 'node:util';
import plist from 'plist';
import Config from 'react-native-config';

import {listQueriedUrlSchemes} from '@/features/directions/navigationApps';
import {URL_SCHEME} from '@/navigation/deepLinks';
import {COLORS, FONT_FAMILIES} from '@/theme/tokens';

import {name as appName} from '../../app.json';
import {readNativeConfig} from './config/native';
import {PHOTO_DIRECTORY_NAME} from './photoPicker/native';
import {NOTIFICATION_ICON_NAME} from './pushGateway/native';

jest.mock('@notifee/react-native', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-file-access', () => ({Dirs: {}}));

const ANDROID_MAIN = 'android/app/src/main';
const fontFileNames = Object.values(FONT_FAMILIES)
  .map(family => `${family}.otf`)
  .sort();
const logoPaths = [
  ...readText('src/components/Logo.tsx').matchAll(/\bd="([^"]+)"/g),
].map(match => match[1]);

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

function readAndroidXml(relativePath) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(`${ANDROID_MAIN}/${relativePath}`));
}

it('bundles one font file for each family', () => {
  expect(readdirSync('src/assets/fonts')).toEqual(
    expect.arrayContaining(fontFileNames),
  );
});

it('lists every setting that the app reads in .env.example', () => {
  const exampleText = readText('.env.example').replaceAll('=\n', '=value\n');
  Object.assign(Config, parseEnv(exampleText));

  expect(readNativeConfig).not.toThrow();
});

it.each([
  `${ANDROID_MAIN}/java/app/varco/MainActivity.kt`,
  'ios/Varco/SceneDelegate.swift',
])('starts the registered component in %s', filePath => {
  expect(readText(filePath)).toContain(`"${appName}"`);
});

describe('Android', () => {
  const {manifest} = readAndroidXml('AndroidManifest.xml');

  it('has only well-formed XML', () => {
    const invalidFiles = readdirSync(ANDROID_MAIN, {recursive: true})
      .filter(name => name.endsWith('.xml'))
      .filter(
        name =>
          XMLValidator.validate(readText(`${ANDROID_MAIN}/${name}`)) !== true,
      );

    expect(invalidFiles).toEqual([]);
  });

  it('queries the scheme of each navigation app', () => {
    expect(manifest.queries.intent.map(({data}) => data.scheme)).toEqual(
      listQueriedUrlSchemes('android'),
    );
  });

  it('opens the app’s own links', () => {
    expect(manifest.application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({data: {scheme: URL_SCHEME}}),
    );
  });

  it.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'POST_NOTIFICATIONS',
  ])('declares %s, which the app requests', permission => {
    expect(manifest['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
    });
  });

  it('turns backups off', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  it('has the notification icon', () => {
    expect(
      existsSync(`${ANDROID_MAIN}/res/drawable/${NOTIFICATION_ICON_NAME}.xml`),
    ).toBe(true);
  });

  it.each(['logo', 'ic_launcher_foreground', NOTIFICATION_ICON_NAME])(
    'draws %s with the paths of the Logo component',
    name => {
      const {vector} = readAndroidXml(`res/drawable/${name}.xml`);

      const paths = (vector.group ?? vector).path.map(path => path.pathData);

      expect(paths.slice(-2)).toEqual(logoPaths);
    },
  );

  it.each([
    ['values', 'light'],
    ['values-night', 'dark'],
  ])('takes %s/colors.xml from the %s tokens', (directory, colorScheme) => {
    const {primary, surface} = COLORS[colorScheme];

    const {resources} = readAndroidXml(`res/${directory}/colors.xml`);

    expect(
      Object.fromEntries(
        resources.color.map(item => [item.name, item['#text']]),
      ),
    ).toMatchObject({primary, surface});
  });
});

describe('iOS', () => {
  const info = plist.parse(readText('ios/Varco/Info.plist'));

  it('queries the scheme of each navigation app', () => {
    expect(info.LSApplicationQueriesSchemes).toEqual(
      listQueriedUrlSchemes('ios'),
    );
  });

  it('opens the app’s own links', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([URL_SCHEME]);
  });

  it('registers each font', () => {
    expect(info.UIAppFonts).toEqual(fontFileNames);
  });

  it.each([...fontFileNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    fileName => {
      expect(readText('ios/Varco.xcodeproj/project.pbxproj')).toContain(
        `/* ${fileName} in Resources */,`,
      );
    },
  );

  it.each(['en', 'it'])('explains each permission in %s', language => {
    const strings = readText(`ios/Varco/${language}.lproj/InfoPlist.strings`);

    const keys = [...strings.matchAll(/^"(\w+)" = ".+";$/gm)].map(
      match => match[1],
    );

    expect(keys).toEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    );
  });

  it('allows background fetch', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  it('excludes stored values and photos from backups', () => {
    expect(readText('ios/Varco/AppDelegate.swift')).toContain(
      `["mmkv", "${PHOTO_DIRECTORY_NAME}"]`,
    );
  });

  it('declares no tracking', () => {
    const privacy = plist.parse(readText('ios/Varco/PrivacyInfo.xcprivacy'));

    expect(privacy.NSPrivacyTracking).toBe(false);
  });

  it('launches on the surface colour of each scheme', () => {
    const {colors} = JSON.parse(
      readText(
        `ios/Varco/Images.xcassets/${info.UILaunchScreen.UIColorName}.colorset/Contents.json`,
      ),
    );

    const hexColors = colors.map(({color: {components}}) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll(
        '0x',
        '',
      ),
    );

    expect(hexColors).toEqual([COLORS.light.surface, COLORS.dark.surface]);
  });
});

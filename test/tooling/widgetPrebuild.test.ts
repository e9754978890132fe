import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { replaceInFile } from '../../plugins/widgets/replaceInFile';
import { runNode } from '../support/childProcess';

const COPIED_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];
const IOS_TARGET = 'ios/ExpoWidgetsTarget';
const ANDROID_MAIN = 'android/app/src/main';

let projectDirectory;

function runExpo(...commandArguments) {
  runNode([path.resolve('node_modules/expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
  });
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the file names in one build phase of the widget extension. */
function listBuildPhaseFiles(phaseName) {
  const script = `
    const { IOSConfig } = require('expo/config-plugins');
    const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
    const [, target] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
    const { value } = target.buildPhases.find(({ comment }) => comment === '${phaseName}');
    const { files } = project.hash.project.objects.PBX${phaseName}BuildPhase[value];
    JSON.stringify(files.map(({ comment }) => comment.split(' in ')[0]));`;
  return JSON.parse(runNode(['--print', script], { cwd: projectDirectory }));
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'widget-prebuild-'));
  for (const copiedPath of COPIED_PATHS) {
    cpSync(copiedPath, path.join(projectDirectory, copiedPath), {
      recursive: true,
      // Another test worker may be writing a generated file through its .tmp file.
      filter: (sourcePath) => !/\.(generated\.js|tmp)$/.test(sourcePath),
    });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo('prebuild', '--no-install');
  // The assertions also hold after a prebuild over existing native projects.
  runExpo('prebuild', '--no-install', '--no-clean');
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  test('the extension target compiles the widget', () => {
    expect(listBuildPhaseFiles('Sources')).toEqual(['index.swift', 'AlmanacWidget.swift']);
  });

  test('the extension target holds the font and the drawing', () => {
    expect(listBuildPhaseFiles('Resources')).toEqual(
      expect.arrayContaining(['NotoSerifTC-Bold.ttf', 'WidgetAssets.xcassets']),
    );
  });

  test('the extension registers the font once', () => {
    expect(readProjectFile(`${IOS_TARGET}/Info.plist`).match(/NotoSerifTC-Bold.ttf/g)).toHaveLength(
      1,
    );
  });

  test('the widget has three families', () => {
    expect(readProjectFile(`${IOS_TARGET}/AlmanacWidget.swift`)).toContain(
      '[.systemSmall, .systemMedium, .systemLarge]',
    );
  });

  test('the widget uses the midnight timeline', () => {
    expect(readProjectFile(`${IOS_TARGET}/AlmanacWidget.swift`)).toMatch(
      /provider: MidnightTimelineProvider\(name: name\)\) { entry in\s+MidnightEntryView\(entry: entry\)/,
    );
  });

  test('the midnight timeline is declared once', () => {
    const source = readProjectFile(`${IOS_TARGET}/index.swift`);

    expect(source.match(/struct MidnightTimelineProvider/g)).toHaveLength(1);
  });

  test('the app and the extension share an app group', () => {
    const entitlements = globSync('ios/*/*.entitlements', { cwd: projectDirectory }).map(
      readProjectFile,
    );

    expect(entitlements.filter((text) => text.includes('>group.tw.baibai.almanac<'))).toHaveLength(
      2,
    );
  });
});

describe.each([
  ['SmallAlmanacWidget', 'small_almanac_widget_info'],
  ['MediumAlmanacWidget', 'medium_almanac_widget_info'],
  ['LargeAlmanacWidget', 'large_almanac_widget_info'],
])('Android’s %s', (name, infoName) => {
  test('has a receiver for updates', () => {
    const receivers = readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`).split('<receiver ');

    expect(receivers.find((receiver) => receiver.includes(`".${name}Provider"`))).toContain(
      'android.appwidget.action.APPWIDGET_UPDATE',
    );
  });

  test('uses the midnight provider', () => {
    expect(readProjectFile(`${ANDROID_MAIN}/java/tw/baibai/almanac/${name}Provider.kt`)).toContain(
      `class ${name}Provider : MidnightWidgetProvider("${name}")`,
    );
  });

  test('also updates every 30 minutes', () => {
    expect(readProjectFile(`${ANDROID_MAIN}/res/xml/${infoName}.xml`)).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });
});

test('the midnight provider is copied into the Android project', () => {
  expect(
    readProjectFile(`${ANDROID_MAIN}/java/almanac/widgets/MidnightWidgetProvider.kt`),
  ).toContain('open class MidnightWidgetProvider');
});

test('the Android app handles the scheme that a tap opens', () => {
  expect(readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(
    'android:scheme="baibai-almanac"',
  );
});

test('Gradle applies the script that rebuilds the layout once', () => {
  expect(readProjectFile('android/build.gradle').match(/layoutRegistry.gradle/g)).toHaveLength(1);
});

test.each([
  [`${IOS_TARGET}/ExpoWidgetsLayoutRegistry.config.json`, 'AlmanacWidget'],
  [`${ANDROID_MAIN}/expo-widgets-layout-registry.config.json`, 'SmallAlmanacWidget'],
])('%s embeds the layout for use before the first launch', (configPath, name) => {
  const [{ initialLayout }] = JSON.parse(readProjectFile(configPath)).widgets;

  expect(readProjectFile(initialLayout)).toContain(`createWidget('${name}', LAYOUT_SOURCE)`);
});

test('any Expo command rebuilds the bundle after a source change', () => {
  const stringsPath = path.join(projectDirectory, 'src/i18n/strings/widgetFace.ts');
  replaceInFile(stringsPath, 'See app', 'Edited text');

  runExpo('config');

  expect(readProjectFile('src/widgets/layout.generated.js')).toContain('Edited text');
});

test('the plugin names the file and the text that it expected', () => {
  const filePath = path.join(projectDirectory, 'Changed.swift');
  writeFileSync(filePath, 'RenamedProvider()');

  expect(() => replaceInFile(filePath, 'WidgetsTimelineProvider(', '')).toThrow(
    'Changed.swift must contain `WidgetsTimelineProvider(` once, found 0.',
  );
});

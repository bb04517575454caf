import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const LANGUAGES_BY_EXTENSION: Record<string, string> = { '.swift': 'swift', '.kt': 'kotlin' };

const APP_GROUP_ID = 'group.uk.backbench.app';
const URL_SCHEMES = ['backbench', 'app'];
const BLOCKED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const MODULE_CLASSES_BY_PLATFORM = {
  apple: 'StoreBillingModule',
  android: 'uk.backbench.storebilling.StoreBillingModule',
};

// Each file is compared after the whitespace between its XML tags is removed.
const EXPECTED_FRAGMENTS_BY_FILE: Record<string, string[]> = {
  'ios/Backbench/Info.plist': [
    `<key>CFBundleURLSchemes</key><array>${URL_SCHEMES.map((scheme) => `<string>${scheme}</string>`).join('')}`,
    '<key>ITSAppUsesNonExemptEncryption</key><false/>',
    '<key>RCTAsyncStorageExcludeFromBackup</key><true/>',
    '<key>LSApplicationQueriesSchemes</key><array><string>mailto</string><string>sms</string><string>tel</string>',
    // iOS 27 terminates an app at launch unless it adopts the scene life cycle.
    '<key>UIApplicationSceneManifest</key>',
    '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
  ],
  'ios/Backbench/PrivacyInfo.xcprivacy': [
    '<key>NSPrivacyTracking</key><false/>',
    '<key>NSPrivacyTrackingDomains</key><array/>',
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
    // The required reason for UserDefaults in an App Group.
    '<string>1C8F.1</string>',
  ],
  'ios/Backbench/Backbench.entitlements': [`<string>${APP_GROUP_ID}</string>`],
  'ios/Backbench/AppDelegate.swift': [
    'ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    'URLCache(memoryCapacity: 0, diskCapacity: 0)',
  ],
  'modules/store-billing/ios/AppGroupStorage.swift': [`"${APP_GROUP_ID}"`],
  'android/gradle.properties': ['\nAsyncStorage_db_size_in_MB=20'],
  'android/app/src/main/AndroidManifest.xml': [
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    ...URL_SCHEMES.map((scheme) => `<data android:scheme="${scheme}"/>`),
    ...BLOCKED_PERMISSIONS.map((name) => `"android.permission.${name}" tools:node="remove"`),
  ],
  'android/app/src/main/res/xml/data_extraction_rules.xml': [
    '<device-transfer><exclude domain="root" path="."/>',
    '<exclude domain="database" path="."/>',
  ],
  'android/app/src/main/java/uk/backbench/app/MainApplication.kt': ['setOkHttpClientFactory'],
  'modules/store-billing/android/src/main/AndroidManifest.xml': [
    'android:protectionLevel="signature"',
    'android:permission="${applicationId}.permission.READ_ENTITLEMENT"',
  ],
};

function runCommand(projectDirectory: string, command: string[]): string {
  return execFileSync('npx', ['--no', '--', ...command], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

function prebuildProject(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runCommand(projectDirectory, ['expo', 'prebuild', '--no-install']);
  console.log('Prebuild succeeded');
}

function checkAutolinking(projectDirectory: string): void {
  for (const [platform, className] of Object.entries(MODULE_CLASSES_BY_PLATFORM)) {
    const command = ['expo-modules-autolinking', 'resolve', '--json', '--platform', platform];
    const output = runCommand(projectDirectory, command);
    assert(
      output.includes(`"${className}"`),
      `Autolinking did not find ${className} on ${platform}`,
    );
    console.log(`Autolinking found ${className} on ${platform}`);
  }
}

/** The parser recovers from an error with an ERROR node, or with an empty node for a missing token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findSyntaxErrors);
}

function listFiles(directory: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directory, relativePath));
}

function checkSyntax(projectDirectory: string): void {
  registerDynamicLanguage({ swift, kotlin });
  const filePaths = ['modules', 'ios', 'android'].flatMap((directory) =>
    listFiles(path.join(projectDirectory, directory)),
  );

  for (const [extension, language] of Object.entries(LANGUAGES_BY_EXTENSION)) {
    const sourcePaths = filePaths.filter((filePath) => path.extname(filePath) === extension);
    for (const sourcePath of sourcePaths) {
      const root = parse(language, fs.readFileSync(sourcePath, 'utf8')).root();
      const lineNumbers = findSyntaxErrors(root).map((node) => node.range().start.line + 1);
      assert(
        lineNumbers.length === 0,
        `Syntax error in ${path.relative(projectDirectory, sourcePath)} at line ${lineNumbers.join(', ')}`,
      );
    }
    console.log(`Parsed ${sourcePaths.length} ${extension} files`);
  }
}

function checkSettings(projectDirectory: string): void {
  for (const [relativePath, fragments] of Object.entries(EXPECTED_FRAGMENTS_BY_FILE)) {
    const contents = fs
      .readFileSync(path.join(projectDirectory, relativePath), 'utf8')
      .replace(/>\s+</g, '><');
    for (const fragment of fragments) {
      assert(contents.includes(fragment), `${relativePath} does not contain ${fragment}`);
    }
  }
  console.log('The generated projects have the expected settings');
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'backbench-native-'));
try {
  prebuildProject(temporaryDirectory);
  checkAutolinking(temporaryDirectory);
  checkSyntax(temporaryDirectory);
  checkSettings(temporaryDirectory);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}

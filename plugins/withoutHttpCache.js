const { CodeGenerator, withAppDelegate, withMainApplication } = require('expo/config-plugins');

// expo/fetch uses URLCache.shared on iOS and React Native's OkHttp cache on Android. Both write
// request URLs to disk, and the URL of a constituency search contains the postcode.
const IOS_STATEMENT = 'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)';

// createClientBuilder() adds a cache only when it is given a Context.
const OKHTTP_PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const ANDROID_STATEMENT = `${OKHTTP_PROVIDER}.setOkHttpClientFactory { ${OKHTTP_PROVIDER}.createClientBuilder().build() }`;

/**
 * Throws when no line of `source` matches `anchor`, so a changed template fails the prebuild.
 * @type {(source: string, anchor: RegExp, statement: string) => string}
 */
function insertStatementBefore(source, anchor, statement) {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: `    ${statement}`,
    tag: 'without-http-cache',
    anchor,
    offset: 0,
    comment: '//',
  }).contents;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withoutUrlCache(config) {
  return withAppDelegate(config, (modConfig) => {
    const file = modConfig.modResults;
    file.contents = insertStatementBefore(
      file.contents,
      /= ReactNativeDelegate\(\)/,
      IOS_STATEMENT,
    );
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withoutOkHttpCache(config) {
  return withMainApplication(config, (modConfig) => {
    const file = modConfig.modResults;
    file.contents = insertStatementBefore(file.contents, /loadReactNative\(/, ANDROID_STATEMENT);
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withoutHttpCache(config) {
  return withoutOkHttpCache(withoutUrlCache(config));
};

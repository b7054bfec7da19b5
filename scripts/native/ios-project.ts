import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'plist';
import { project } from 'xcode';
import { APPLE_MIDI_SERVICE } from '@/src/libs/rtp-midi/rtp-midi-listener';
import { STREAM_SERVICE_TYPE } from '@/src/libs/stream/stream-protocol';
import {
  compareLists,
  findCaptures,
  listPaths,
  listRelativePaths,
  MODULE_DIRECTORY,
  readServiceSources,
  readText,
} from './project-files';

const APP_DIRECTORY = 'ios/Beamdeck';
const FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

/** Each usage description, with the service code that makes it necessary. */
const USAGE_MARKERS = {
  NSCameraUsageDescription: 'IOS.CAMERA',
  NSLocalNetworkUsageDescription: 'react-native-zeroconf',
  NSMicrophoneUsageDescription: 'IOS.MICROPHONE',
  NSMotionUsageDescription: 'react-native-sensors',
  NSPhotoLibraryAddUsageDescription: 'CameraRoll.saveAsset',
  NSPhotoLibraryUsageDescription: 'IOS.PHOTO_LIBRARY',
};

function readPlist(fileName: string): Record<string, unknown> {
  return parse(readText(join(APP_DIRECTORY, fileName))) as Record<
    string,
    unknown
  >;
}

function checkPermissions(): string[] {
  const info = readPlist('Info.plist');
  const services = readServiceSources();
  const expectedKeys = Object.entries(USAGE_MARKERS)
    .filter(([, marker]) => services.includes(marker))
    .map(([key]) => key);
  const usageKeys = Object.keys(info).filter(
    key => key.endsWith('UsageDescription') && info[key] !== '',
  );
  const [handlerList] = findCaptures(
    readText('ios/Podfile'),
    /setup_permissions\((.+)\)/g,
  );
  const handlers = findCaptures(handlerList, /'(\w+)'/g).map(name =>
    name.replace(/\B[A-Z]/g, '_$&').toUpperCase(),
  );

  return [
    ...compareLists('Info.plist', usageKeys, expectedKeys),
    ...compareLists(
      'setup_permissions',
      handlers,
      findCaptures(services, /\bIOS\.(\w+)/g),
    ),
  ];
}

function checkDeclarations(): string[] {
  const info = readPlist('Info.plist');
  const serviceTypes = [APPLE_MIDI_SERVICE, STREAM_SERVICE_TYPE].map(
    ({ name, protocol }) => `_${name}._${protocol}`,
  );
  const delegateNames = findCaptures(
    JSON.stringify(info.UIApplicationSceneManifest),
    /MODULE_NAME\)\.(\w+)/g,
  );
  const appSources = listPaths(APP_DIRECTORY, /\.swift$/)
    .map(readText)
    .join('\n');
  const moduleSources = listPaths(join(MODULE_DIRECTORY, 'ios'), /\.swift$/)
    .map(readText)
    .join('\n');

  return [
    // The NDI library publishes its own service.
    ...compareLists('NSBonjourServices', info.NSBonjourServices as string[], [
      ...serviceTypes,
      '_ndi._tcp',
    ]),
    ...compareLists(
      'UIAppFonts',
      info.UIAppFonts as string[],
      listRelativePaths(FONT_DIRECTORY),
    ),
    ...compareLists(
      'Scene manifest',
      delegateNames,
      findCaptures(appSources, /class (\w+):.*UIWindowSceneDelegate/g),
    ),
    ...compareLists(
      'App delegate selectors',
      findCaptures(appSources, /@objc\((.+)\)/g),
      findCaptures(moduleSources, /NSSelectorFromString\(\s*"(.+)"/g),
    ),
  ];
}

function checkTarget(): string[] {
  const xcodeProject = project(
    'ios/Beamdeck.xcodeproj/project.pbxproj',
  ).parseSync();
  const [sourceNames, resourceNames] = [
    xcodeProject.pbxSourcesBuildPhaseObj(),
    xcodeProject.pbxResourcesBuildPhaseObj(),
  ].map(phase => phase.files.map(file => file.comment.split(' in ')[0]));
  const unsignedConfigurations = ['Debug', 'Release'].filter(
    name =>
      !existsSync(
        `ios/${xcodeProject.getBuildProperty('CODE_SIGN_ENTITLEMENTS', name)}`,
      ),
  );
  const hasCloudEntitlement =
    'com.apple.developer.ubiquity-kvstore-identifier' in
    readPlist('Beamdeck.entitlements');

  return [
    ...compareLists(
      'Xcode sources',
      sourceNames,
      listRelativePaths(APP_DIRECTORY, /\.swift$/),
    ),
    ...compareLists('Xcode resources', resourceNames, [
      'Images.xcassets',
      'PrivacyInfo.xcprivacy',
    ]),
    ...unsignedConfigurations.map(
      name => `The ${name} configuration has no entitlements file`,
    ),
    ...(hasCloudEntitlement
      ? []
      : ['The iCloud key-value entitlement is missing']),
  ];
}

function checkAssets(): string[] {
  return listPaths(
    join(APP_DIRECTORY, 'Images.xcassets'),
    /^Contents\.json$/,
  ).flatMap(path =>
    findCaptures(readText(path), /"filename"\s*: "(.+)"/g)
      .filter(fileName => !existsSync(join(path, '..', fileName)))
      .map(fileName => `${path}: ${fileName} is missing`),
  );
}

function checkPrivacyManifest(): string[] {
  const { NSPrivacyCollectedDataTypes, NSPrivacyTracking } = readPlist(
    'PrivacyInfo.xcprivacy',
  );
  const collectsNothing =
    (NSPrivacyCollectedDataTypes as unknown[]).length === 0 &&
    !NSPrivacyTracking;
  return collectsNothing
    ? []
    : ['PrivacyInfo.xcprivacy must declare no collected data and no tracking'];
}

/** The property lists and the Xcode project agree with the code that needs them. */
export function checkIosProject(): string[] {
  return [
    ...checkPermissions(),
    ...checkDeclarations(),
    ...checkTarget(),
    ...checkAssets(),
    ...checkPrivacyManifest(),
  ];
}

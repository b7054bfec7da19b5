/** The checks of the iOS and Android code that need no platform SDK. Arguments select checks by name. */
import { checkAndroidProject } from './native/android-project';
import { checkAutolinking } from './native/autolinking';
import { checkBundles } from './native/bundles';
import { checkGeneratedCode } from './native/generated-code';
import { checkImplementations } from './native/implementations';
import { checkIosProject } from './native/ios-project';
import { checkSwiftSyntax } from './native/swift-syntax';

/** Each check returns one message per problem. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  generated: checkGeneratedCode,
  implementations: checkImplementations,
  swift: checkSwiftSyntax,
  ios: checkIosProject,
  android: checkAndroidProject,
  autolinking: checkAutolinking,
  bundles: checkBundles,
};

async function runChecks(names: string[]): Promise<void> {
  for (const name of names) {
    if (!(name in CHECKS)) {
      throw new RangeError(
        `name must be one of ${Object.keys(CHECKS).join(', ')}, got ${name}`,
      );
    }
    const problems = await CHECKS[name]();
    console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
    for (const problem of problems) {
      console.log(`     ${problem}`);
      process.exitCode = 1;
    }
  }
}

const selectedNames = process.argv.slice(2);
runChecks(selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS));

/** The part of the `xcode` package that ios-project.ts uses. It ships no types. */
declare module 'xcode' {
  interface BuildPhase {
    files: { comment: string }[];
  }

  interface Project {
    parseSync(): Project;
    pbxSourcesBuildPhaseObj(): BuildPhase;
    pbxResourcesBuildPhaseObj(): BuildPhase;
    getBuildProperty(name: string, configuration: string): string | undefined;
  }

  export function project(path: string): Project;
}

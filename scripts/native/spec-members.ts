import { findCaptures } from './project-files';

/** Removes the differences that do not change a signature: layout and trailing commas. */
function normalizeSignature(source: string): string {
  return source.replace(/\s+/g, '').replace(/,\)/g, ')');
}

function findMissing(
  signatures: string[],
  implementation: string,
  prefix: string,
): string[] {
  const normalizedImplementation = normalizeSignature(implementation);
  return signatures.filter(
    signature =>
      !normalizedImplementation.includes(
        prefix + normalizeSignature(signature),
      ),
  );
}

/** The members of a generated Swift protocol that `implementation` lacks. Methods must match in full. */
export function findMissingSwiftMembers(
  spec: string,
  implementation: string,
): string[] {
  const methods = findCaptures(
    spec,
    /^ {2}(func .+ throws.*?)(?: -> Void)?$/gm,
  ).map(method => method.replace(/Dictionary<(\w+), (\w+)>/g, '[$1: $2]'));
  const properties = findCaptures(spec, /^ {2}var (\w+): .+ \{ get/gm);
  return [
    ...findMissing(methods, implementation, ''),
    ...properties.filter(
      name =>
        !new RegExp(`^ {2}(let|var) ${name}\\b`, 'm').test(implementation),
    ),
  ];
}

/** The abstract members of a generated Kotlin class that `implementation` lacks. Methods must match in full. */
export function findMissingKotlinMembers(
  spec: string,
  implementation: string,
): string[] {
  const methods = findCaptures(spec, /^ {2}abstract (fun .+?)(?:: Unit)?$/gm);
  const properties = findCaptures(spec, /^ {2}abstract va[lr] (\w+)/gm);
  return [
    ...findMissing(methods, implementation, 'override'),
    ...properties.filter(
      name => !new RegExp(`override va[lr] ${name}\\b`).test(implementation),
    ),
  ];
}

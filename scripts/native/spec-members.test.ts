import {
  findMissingKotlinMembers,
  findMissingSwiftMembers,
} from './spec-members';

const SWIFT_SPEC =
  '  var isReady: Bool { get }\n  func setRate(rate: Double) throws -> Void';
const KOTLIN_SPEC =
  '  abstract val isReady: Boolean\n  abstract fun setRate(rate: Double): Unit';

it('accepts a Swift class whose signature is wrapped', () => {
  const source =
    '  let isReady = true\n  func setRate(\n    rate: Double\n  ) throws {}';

  expect(findMissingSwiftMembers(SWIFT_SPEC, source)).toEqual([]);
});

it('reports a Swift method with another parameter type, and an absent property', () => {
  expect(
    findMissingSwiftMembers(
      SWIFT_SPEC,
      '  func setRate(rate: Float) throws {}',
    ),
  ).toEqual(['func setRate(rate: Double) throws', 'isReady']);
});

it('accepts a Kotlin class whose signature has a trailing comma', () => {
  const source =
    'override val isReady = true\noverride fun setRate(\n  rate: Double,\n) {}';

  expect(findMissingKotlinMembers(KOTLIN_SPEC, source)).toEqual([]);
});

it('reports Kotlin members that override nothing', () => {
  expect(
    findMissingKotlinMembers(
      KOTLIN_SPEC,
      'val isReady = true\nfun setRate(rate: Double) {}',
    ),
  ).toEqual(['fun setRate(rate: Double)', 'isReady']);
});

import { DEFAULT_TEXT_STYLE } from '@/src/libs/playable/text-style';
import {
  countdownFormSchema,
  MAX_TEXT_LENGTH,
  textFormSchema,
} from './playable-form.schema';

const parseText = (text: string) =>
  textFormSchema.safeParse({ text, ...DEFAULT_TEXT_STYLE });

const parseDuration = (minutes: string, seconds: string) =>
  countdownFormSchema.safeParse({
    minutes,
    seconds,
    endAction: 'hold',
    ...DEFAULT_TEXT_STYLE,
  });

it('accepts text of exactly the maximum length', () => {
  expect(parseText('x'.repeat(MAX_TEXT_LENGTH)).success).toBe(true);
});

it('refuses text past the maximum length', () => {
  expect(parseText('x'.repeat(MAX_TEXT_LENGTH + 1)).success).toBe(false);
});

it('refuses text of white space only', () => {
  expect(parseText(' \n ').success).toBe(false);
});

it('combines minutes and seconds into the duration', () => {
  expect(parseDuration('2', '05').data?.durationSec).toBe(125);
});

it('reads an empty duration field as 0', () => {
  expect(parseDuration('', '30').data?.durationSec).toBe(30);
});

it.each([
  ['0', '0', 'seconds'],
  ['0', '60', 'seconds'],
  ['1000', '0', 'minutes'],
  ['-1', '5', 'minutes'],
  ['1.5', '0', 'minutes'],
])(
  'refuses %s min %s s with an error on %s',
  (minutes, seconds, expectedField) => {
    expect(
      parseDuration(minutes, seconds).error?.issues.map(issue => issue.path),
    ).toEqual([[expectedField]]);
  },
);

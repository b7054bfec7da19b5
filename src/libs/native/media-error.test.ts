import { parseMediaError } from './media-error';

it('reads the code and the detail from inside a Java exception message', () => {
  const error = parseMediaError(
    new Error('com.example.MediaException: [notFound] No file\n\tat load()'),
  );

  expect([error.code, error.message]).toEqual(['notFound', 'No file']);
});

it('reports a message without a code as a corrupt file', () => {
  expect(parseMediaError('Unexpected end [of] input').code).toBe('corruptFile');
});

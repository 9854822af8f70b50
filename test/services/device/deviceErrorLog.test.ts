import { logDeviceError } from '@/services/device/deviceErrorLog';

function captureLog(error) {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  logDeviceError('query day', error);
  const [text] = warn.mock.lastCall;
  warn.mockRestore();
  return text;
}

test('leaves out the message, which can quote diary text', () => {
  const error = new Error('Could not parse', {
    cause: new SyntaxError('Unexpected token in "Chili\n at home:1:2"'),
  });

  expect(captureLog(error)).not.toMatch(/Chili|home/);
});

test("keeps the operation, the error's name, SQLite's code and the stack", () => {
  expect(captureLog(new TypeError('Error code 13: database or disk is full'))).toMatch(
    /^query day failed\nTypeError\nError code 13\n\s+at /,
  );
});

test('keeps the SQLite code of each of several causes', () => {
  const cause = [new Error('Error code 13: disk is full'), new Error('Error code 10: I/O error')];

  expect(captureLog(new Error('ROLLBACK failed', { cause }))).toMatch(/code 13[^]*code 10/);
});

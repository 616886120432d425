const FRAME = { left: 10, top: 20, width: 30, height: 40 };
const PHOTO = { uri: 'file:///cache/1.jpg' };

/** Imports the adapter over an ML Kit module that recognizes `blocks`. */
function importAdapter(blocks: object[]) {
  const loadMlKit = jest.fn(() => ({
    default: { recognize: async () => ({ blocks }) },
  }));
  jest.resetModules();
  jest.doMock('@react-native-ml-kit/text-recognition', loadMlKit);
  return { ...require('../textRecognizer'), loadMlKit };
}

test('loads ML Kit at the first recognition', async () => {
  const { textRecognizer, loadMlKit } = importAdapter([]);
  expect(loadMlKit).not.toHaveBeenCalled();

  await textRecognizer.recognizeLines(PHOTO);

  expect(loadMlKit).toHaveBeenCalledTimes(1);
});

test('returns the lines of every block with their frames', async () => {
  const { textRecognizer } = importAdapter([
    { lines: [{ text: 'HKG27', frame: FRAME }] },
    { lines: [{ text: 'DHT14', frame: { ...FRAME, top: 90 } }] },
  ]);

  expect(await textRecognizer.recognizeLines(PHOTO)).toEqual([
    { text: 'HKG27', frame: { x: 10, y: 20, width: 30, height: 40 } },
    { text: 'DHT14', frame: { x: 10, y: 90, width: 30, height: 40 } },
  ]);
});

test('omits a line without a frame', async () => {
  const { textRecognizer } = importAdapter([{ lines: [{ text: 'HKG27' }] }]);

  expect(await textRecognizer.recognizeLines(PHOTO)).toEqual([]);
});

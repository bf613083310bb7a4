import { formatMediaTime, getLimitErrorCode } from './mediaRules';

it.each([
  [{ type: 'photo', sizeBytes: 10485760 }, null],
  [{ type: 'photo', sizeBytes: 10485761 }, 'photo_too_large'],
  [{ type: 'photo' }, null],
  [{ type: 'video', sizeBytes: 104857601, durationSec: 5 }, 'video_too_large'],
  [{ type: 'video', durationSec: 61 }, null],
  [{ type: 'video', durationSec: 61.1 }, 'video_too_long'],
])('gives %j the limit error %s', (file, expectedCode) => {
  expect(getLimitErrorCode(file)).toBe(expectedCode);
});

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [65, '1:05'],
])('formats %d seconds as %s', (timeSec, expectedText) => {
  expect(formatMediaTime(timeSec)).toBe(expectedText);
});

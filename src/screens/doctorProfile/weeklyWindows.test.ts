import { copyDay, endsNextDay, suggestWindow } from './weeklyWindows';

function createWindow(weekday: number, start_time: string, end_time: string) {
  return { weekday, start_time, end_time };
}

test.each([
  ['22:00', '01:00', true],
  ['22:00', '24:00', false],
  ['09:00', '12:00', false],
])('endsNextDay of %s to %s is %s', (start, end, expected) => {
  expect(endsNextDay(createWindow(0, start, end))).toBe(expected);
});

describe('suggestWindow', () => {
  test('suggests the evening for an empty day', () => {
    expect(suggestWindow([createWindow(1, '09:00', '12:00')], 2)).toEqual(
      createWindow(2, '17:00', '21:00'),
    );
  });

  test('leaves a break after the last window', () => {
    expect(suggestWindow([createWindow(1, '09:00', '11:30')], 1)).toEqual(
      createWindow(1, '13:00', '15:00'),
    );
  });

  test('suggests the morning when the day already ends after midnight', () => {
    expect(suggestWindow([createWindow(1, '22:00', '01:00')], 1)).toEqual(
      createWindow(1, '09:00', '12:00'),
    );
  });
});

test('copyDay replaces only the target days', () => {
  const source = createWindow(6, '17:00', '21:00');
  const replaced = createWindow(0, '09:00', '12:00');
  const untouched = createWindow(1, '10:00', '11:00');

  expect(copyDay([source, replaced, untouched], 6, [0])).toEqual([
    source,
    untouched,
    createWindow(0, '17:00', '21:00'),
  ]);
});

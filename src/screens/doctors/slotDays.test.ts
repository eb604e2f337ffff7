import { groupSlotsByDay } from './slotDays';

function buildSlot(startsAt: string) {
  return { starts_at: startsAt, ends_at: startsAt };
}

test('lists a slot after midnight under the next day', () => {
  const slots = [
    '2027-03-11T23:30:00+02:00',
    '2027-03-12T00:00:00+02:00',
    '2027-03-12T00:30:00+02:00',
  ].map(buildSlot);

  const [thursday, friday] = groupSlotsByDay(slots, '2027-03-11');

  expect([thursday?.slots.length, friday?.slots.length]).toEqual([1, 2]);
});

test('covers 14 days', () => {
  const days = groupSlotsByDay(
    [buildSlot('2027-03-07T14:00:00+02:00')],
    '2027-03-07',
  );

  expect(days.at(-1)?.date).toBe('2027-03-20');
});

test('starts one day before the first free slot', () => {
  const days = groupSlotsByDay(
    [buildSlot('2027-03-16T14:00:00+02:00')],
    '2027-03-07',
  );

  expect(days[0]?.date).toBe('2027-03-15');
});

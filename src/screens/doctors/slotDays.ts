import type { Schemas } from '../../services/api/types';
import { addToDate, getCairoDate, getCairoHour } from '../../utils/time';

type Slot = Schemas['Slot'];

export interface SlotDay {
  /** The Cairo date as YYYY-MM-DD. */
  date: string;
  slots: Slot[];
}

export const DAY_PERIODS = [
  'night',
  'morning',
  'afternoon',
  'evening',
] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

const BOOKABLE_DAY_COUNT = 14;

/**
 * Groups `slots` into the bookable days from `today`. Of the empty days before the first free slot
 * only the last is kept, so the first free day is in view without scrolling.
 */
export function groupSlotsByDay(
  slots: readonly Slot[],
  today: string,
): SlotDay[] {
  const days = Array.from(
    { length: BOOKABLE_DAY_COUNT },
    (_day, index): SlotDay => ({
      date: addToDate(today, index, 'day'),
      slots: [],
    }),
  );
  for (const slot of slots) {
    const date = getCairoDate(slot.starts_at);
    days.find(day => day.date === date)?.slots.push(slot);
  }
  const firstFreeIndex = days.findIndex(day => day.slots.length > 0);
  return days.slice(Math.max(0, firstFreeIndex - 1));
}

export function getDayPeriod(slot: Slot): DayPeriod {
  const hour = getCairoHour(slot.starts_at);
  if (hour < 5) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

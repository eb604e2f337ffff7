import type { Schemas } from '../../services/api/types';

type Period = Schemas['TimeOff'];

/** Returns `periods` plus `added`, which absorbs each period that shares a day with it. */
export function addPeriod(periods: readonly Period[], added: Period): Period[] {
  const isOverlapping = (period: Period): boolean =>
    period.start_date <= added.end_date && added.start_date <= period.end_date;
  return [
    ...periods.filter(period => !isOverlapping(period)),
    periods.filter(isOverlapping).reduce(mergePeriods, added),
  ];
}

function mergePeriods(first: Period, second: Period): Period {
  return {
    start_date:
      first.start_date < second.start_date
        ? first.start_date
        : second.start_date,
    end_date:
      first.end_date > second.end_date ? first.end_date : second.end_date,
  };
}

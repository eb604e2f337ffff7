import * as v from 'valibot';

/** A range of YYYY-MM-DD dates. Without `end_date` it is the single day `start_date`. */
export const timeOffSchema = v.pipe(
  v.object({
    start_date: v.pipe(v.string(), v.nonEmpty('required')),
    end_date: v.string(),
  }),
  v.transform(({ start_date, end_date }) => ({
    start_date,
    end_date: end_date || start_date,
  })),
  v.forward(
    v.check(period => period.end_date >= period.start_date, 'end_before_start'),
    ['end_date'],
  ),
);

import { addMilliseconds, DAY_MS } from '../../server/src/platform/clock.ts'

export const addDays = (date: Date, dayCount: number): Date => addMilliseconds(date, dayCount * DAY_MS)

/** Returns the UTC date as YYYY-MM-DD. */
export const formatIsoDate = (date: Date): string => date.toISOString().slice(0, 'YYYY-MM-DD'.length)

import { customType, numeric, timestamp } from 'drizzle-orm/pg-core';

export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const moneyColumn = () => numeric({ precision: 12, scale: 2 });

/** A wall-clock time, read as `HH:mm`. */
export const timeOfDayColumn = customType<{ data: string; driverData: string }>({
  dataType: () => 'time(0)',
  fromDriver: (time) => time.slice(0, 'HH:mm'.length),
});

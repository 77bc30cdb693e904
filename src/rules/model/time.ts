/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date in the device's time zone, as `yyyy-MM-dd`. */
export type IsoDate = string;

/** A time of day in the device's time zone, as `HH:mm`. */
export type ClockTime = string;

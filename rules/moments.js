/** A date, ISO text or number as milliseconds. A moment that is not set is `missing`. */
export const timeOf = (moment, missing = Infinity) =>
  moment == null ? missing : new Date(moment).getTime();

/** Returns the device's IANA time zone, such as "Europe/London". */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The numbers in YYYY-MM-DD or YYYY-MM. */
export function dateParts(date: string): { year: number; month: number; day: number } {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return { year, month, day };
}

export const twoDigits = (number: number): string => String(number).padStart(2, '0');

/** Minutes and seconds, as 75:03. */
export function stopwatchText(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

export function timeText({ hour, minute }: { hour: number; minute: number }): string {
  return `${hour}:${twoDigits(minute)}`;
}

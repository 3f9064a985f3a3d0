import { z } from 'zod';

const FREE_SCANS_PER_MONTH = 10;

export const scanUsageSchema = z.object({ month: z.string(), scansThisMonth: z.int().nonnegative() });

function getMonth(today) {
  return today.slice(0, 'YYYY-MM'.length);
}

/** Returns the usage that applies on today. Moving the clock back to an earlier month does not reset the count. */
function getCurrentUsage(scanUsage, today) {
  const month = getMonth(today);
  return scanUsage && scanUsage.month >= month ? scanUsage : { month, scansThisMonth: 0 };
}

/** Returns the free scans left in the calendar month of today. scanUsage is { month, scansThisMonth } or null. */
export function countScansLeft(scanUsage, today) {
  return Math.max(0, FREE_SCANS_PER_MONTH - getCurrentUsage(scanUsage, today).scansThisMonth);
}

/** Returns scanUsage after one more scan on today. */
export function recordScan(scanUsage, today) {
  const { month, scansThisMonth } = getCurrentUsage(scanUsage, today);
  return { month, scansThisMonth: scansThisMonth + 1 };
}

/**
 * Returns the usage with the higher count on today. restoredUsage of another month is ignored, so that a backup made
 * with a wrong clock cannot block scans until that month.
 */
export function mergeScanUsage(scanUsage, restoredUsage, today) {
  const { month, scansThisMonth } = getCurrentUsage(scanUsage, today);
  const restoredCount = restoredUsage?.month === month ? restoredUsage.scansThisMonth : 0;
  return { month, scansThisMonth: Math.max(scansThisMonth, restoredCount) };
}

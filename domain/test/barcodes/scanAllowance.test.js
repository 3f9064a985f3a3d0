import { countScansLeft, mergeScanUsage, recordScan } from '../../src/barcodes/index.js';

const EXHAUSTED_USAGE = { month: '2027-01', scansThisMonth: 10 };

test('leaves 9 scans after the first', () => {
  expect(countScansLeft(recordScan(null, '2027-01-11'), '2027-01-11')).toBe(9);
});

test('leaves no scan after 10 in one calendar month', () => {
  expect(countScansLeft(EXHAUSTED_USAGE, '2027-01-31')).toBe(0);
});

test('resets on the first day of the next month', () => {
  expect(countScansLeft(EXHAUSTED_USAGE, '2027-02-01')).toBe(10);
});

test('keeps the count when the clock moves back a month', () => {
  expect(countScansLeft(EXHAUSTED_USAGE, '2026-12-31')).toBe(0);
});

test.each([
  ['a higher count of this month', { month: '2027-01', scansThisMonth: 7 }, 7],
  ['a lower count of this month', { month: '2027-01', scansThisMonth: 1 }, 4],
  ['an earlier month', { month: '2026-12', scansThisMonth: 10 }, 4],
  ['a later month', { month: '2099-01', scansThisMonth: 10 }, 4],
  ['no usage', null, 4],
])('merges 4 scans with a backup that has %s', (description, restoredUsage, expectedCount) => {
  const scanUsage = mergeScanUsage({ month: '2027-01', scansThisMonth: 4 }, restoredUsage, '2027-01-11');

  expect(scanUsage).toEqual({ month: '2027-01', scansThisMonth: expectedCount });
});

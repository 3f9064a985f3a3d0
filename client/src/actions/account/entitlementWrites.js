import { FREE_ENTITLEMENT } from '@thyme-left/domain/account';
import { readDeviceValue, saveDeviceValue } from '../deviceValues';

/**
 * Stores what the store or the server last reported, as { store } or { server }, and the resulting entitlement.
 * Each report stays in force until its source answers again, so Plus works offline.
 */
export async function saveEntitlementReport(repositories, report) {
  const reports = { ...(await readDeviceValue(repositories, 'entitlementReports')), ...report };
  await saveDeviceValue(repositories, 'entitlementReports', reports);
  await saveDeviceValue(
    repositories,
    'entitlement',
    [reports.store, reports.server].find((entitlement) => entitlement?.active) ?? reports.store ?? FREE_ENTITLEMENT,
  );
}

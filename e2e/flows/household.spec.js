import { expect, test } from '@playwright/test';
import { generateEmail, readEmailedCode } from '../support/account.js';
import {
  getVisibleText,
  navigateToRoute,
  pressControl,
  startScenario,
  typeText,
  restartPreview,
} from '../support/preview.js';

async function signInByEmail(page, email) {
  await navigateToRoute(page, 'Household');
  await pressControl(page, 'Sign in to get started');
  await typeText(page, 'Email', email);
  await pressControl(page, 'Email me a code');
  await getVisibleText(page, 'Check your email').waitFor();
  await typeText(page, '6-digit code', await readEmailedCode(page, email));
}

async function addListItems(page, text) {
  await pressControl(page, /^Add( something)?$/);
  await typeText(page, 'What do you need?', text);
  await pressControl(page, 'Add to the list');
  await pressControl(page, 'Close');
}

function getListItem(page, name) {
  return page.getByRole('checkbox', { name });
}

function setOnline(page, isOnline) {
  return page.evaluate((value) => window.previewControls.getServices().networkMonitor.setOnline(value), isOnline);
}

test('two phones sign in by email, share a household, edit offline and converge', async ({ page: owner, browser }) => {
  const memberContext = await browser.newContext();
  const member = await memberContext.newPage();
  const phones = [owner, member];
  await Promise.all(phones.map((page) => startScenario(page, { scenario: 'empty' })));

  const inviteCode = await test.step('the owner subscribes, turns on sync and invites', async () => {
    await signInByEmail(owner, generateEmail('owner'));
    await pressControl(owner, 'Turn on sync');
    await pressControl(owner, 'Start 7-day free trial');
    await pressControl(owner, 'Upload and sync');
    await pressControl(owner, 'Invite someone');
    return getVisibleText(owner, /^\w{4}-\w{4}$/).textContent();
  });

  await test.step('the member joins', async () => {
    await signInByEmail(member, generateEmail('member'));
    await pressControl(member, 'Join with an invite');
    await typeText(member, 'Invite code', inviteCode);
    await pressControl(member, 'Join household');
    await expect(getVisibleText(member, 'Up to date')).toBeVisible();
  });

  await test.step("an open list shows the other phone's changes", async () => {
    await Promise.all(phones.map((page) => navigateToRoute(page, 'Shopping')));
    await addListItems(owner, 'milk, rice');
    await getListItem(member, 'rice').click();
    await expect(getListItem(owner, 'rice')).toBeChecked();
  });

  await test.step('both edit offline, and one restarts', async () => {
    await Promise.all(phones.map((page) => setOnline(page, false)));
    await addListItems(owner, 'coffee');
    await addListItems(member, 'honey');
    await getListItem(member, 'milk').click();
    await expect(getListItem(member, 'milk')).toBeChecked();
    await restartPreview(member);
    await navigateToRoute(member, 'Shopping');
    await expect(getListItem(owner, 'milk')).not.toBeChecked();
  });

  await test.step('both reconnect and converge', async () => {
    await Promise.all(phones.map((page) => setOnline(page, true)));
    for (const page of phones) {
      await expect(getListItem(page, 'milk')).toBeChecked();
      await expect(getListItem(page, 'coffee')).toBeVisible();
      await expect(getListItem(page, 'honey')).toBeVisible();
      await expect(page.getByRole('checkbox')).toHaveCount(4);
    }
  });

  await memberContext.close();
});

import { captureState } from '../support/captureState.js';
import { pressControl, saveRows, typeText } from '../support/preview.js';

async function openOnboardingStep(page, stepNumber) {
  await pressControl(page, 'Get started');
  for (let step = 1; step < stepNumber; step += 1) {
    await pressControl(page, 'Continue');
  }
}

captureState('onboarding-welcome', { scenario: 'fresh' });
captureState('onboarding-household', { scenario: 'fresh' }, (page) => openOnboardingStep(page, 1));
captureState('onboarding-diets', { scenario: 'fresh', profile: { diets: ['vegetarian'] } }, (page) =>
  openOnboardingStep(page, 2),
);
captureState('onboarding-allergies', { scenario: 'fresh' }, async (page) => {
  await openOnboardingStep(page, 3);
  await pressControl(page, 'Peanuts', 'checkbox');
  await typeText(page, 'Other foods to avoid', 'Mushrooms, kiwi');
  await pressControl(page, 'Add');
});
captureState('onboarding-meal-times', { scenario: 'fresh' }, (page) => openOnboardingStep(page, 4));

captureState('today-empty', { scenario: 'empty' });
captureState('today', { height: 1400 });
captureState('add-menu', {}, (page) => pressControl(page, 'Add food'));
captureState('side-menu', {}, (page) => pressControl(page, 'Open menu'));
captureState('crash', { scenario: 'empty', expectedError: /Cannot convert undefined or null to object/ }, (page) =>
  page.evaluate(() => window.previewControls.getRuntime().stores.overlays.setState({ elementById: null })),
);

captureState('settings', { scenario: 'empty', route: 'Settings', height: 1200 });
captureState('settings-units', { scenario: 'empty', route: 'Settings' }, (page) => pressControl(page, /^Units/));
captureState('settings-text-size', { scenario: 'empty', route: 'Settings' }, (page) =>
  pressControl(page, /^Text size/),
);
captureState('settings-currency', { scenario: 'empty', route: 'Settings' }, (page) => pressControl(page, /^Currency/));
captureState('settings-diet', { scenario: 'empty', route: 'DietSettings', profile: { allergies: ['peanuts'] } });
captureState('settings-diet-shared', { scenario: 'empty', route: 'DietSettings' }, (page) =>
  saveRows(page, 'sharedAllergies', [{ id: 'member', allergies: ['sesame', 'tree_nuts'], avoidedFoods: ['Kiwi'] }]),
);
captureState('settings-meals', { scenario: 'empty', route: 'MealSettings', profile: { householdSize: 12 } });

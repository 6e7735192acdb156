import { addSeconds, FIRST_MONDAY } from '../support/scenario';
import { test } from './fixtures';

test('meal-plan', async ({ app, capture, device, user }) => {
  await user.logMeal('80 g oats, a scoop of whey and a banana', addSeconds(FIRST_MONDAY, -3600));
  await device.launchAppAs(user, '/food');
  const row = app.getButton(/^Plan the rest of today/);
  await capture('meal-plan-row', row, { scroll: true });

  await row.click();
  await capture('meal-plan-today', app.mealPlan.total);

  await app.mealPlan.getMeal('Lunch').getButton('Log').click();
  await device.setOffline(true);
  await capture('meal-plan-logged-offline', app.getText('Lunch · logged'));

  await app.getRadio('Tomorrow').click();
  await capture('meal-plan-offline', app.getText('You’re offline'));

  await device.setOffline(false);
  await app.mealPlan.getRecipeName('Dinner').click();
  await capture('meal-plan-recipe', app.getHeading('Method'));
});

test('meal-plan-shortfall', async ({ app, capture, device, server }) => {
  const user = await server.createOnboardedUser({
    diet_type: 'vegan',
    allergies: ['soy', 'gluten', 'tree_nuts', 'peanuts'],
  });
  await user.logMeal('2 litres of orange juice and 5 bananas', FIRST_MONDAY);
  await device.launchAppAs(user, '/meal-plan');
  await capture('meal-plan-shortfall', app.getText(/short on protein$/));

  await user.logMeal('3 apples', FIRST_MONDAY);
  await app.getText('Your day has changed').waitFor();
  await capture('meal-plan-outdated', app.getText('Your day has changed'));
  await capture('meal-plan-end', app.getText(/check each label/), { scroll: true });
});

test('meal-plan-no-recipes', async ({ app, capture, device, server }) => {
  const user = await server.createOnboardedUser({
    diet_type: 'vegan',
    allergies: ['soy', 'gluten', 'tree_nuts', 'peanuts'],
  });
  await user.sendMessage('I hate legumes, seeds, rice, potatoes, quinoa, bananas and apples');
  await user.sendMessage('I hate popcorn and mango');
  await device.launchAppAs(user, '/meal-plan');
  await capture('meal-plan-no-recipes', app.getText('No recipe suits you yet'));
});

test('meal-plan-covered', async ({ app, capture, device, user }) => {
  await user.logMeal('1500 g pepperoni pizza', FIRST_MONDAY);
  await device.launchAppAs(user, '/meal-plan');
  await capture('meal-plan-covered', app.getText('Today is covered'));
});

test('meal-plan-unavailable', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/meal-plans');
  await device.launchAppAs(user, '/meal-plan');
  await capture('meal-plan-error', app.getText('Your plan didn’t load'));

  await device.stallRequests('/meal-plans');
  await app.getRadio('Tomorrow').click();
  await capture('meal-plan-loading', app.root.getByLabel('Planning your meals'));
});

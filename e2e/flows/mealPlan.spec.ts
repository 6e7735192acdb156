import { expect, test } from '../support/fixtures';

test('a planned meal is logged with one tap, and appears on Food by its name', async ({
  app,
  device,
  user,
}) => {
  await device.launchAppAs(user, '/food');
  await app.getButton(/^Plan today’s meals/).click();
  const name = await app.mealPlan.getRecipeName('Lunch').innerText();

  await app.mealPlan.getMeal('Lunch').getButton('Log').click();
  await app.getButton('Back').click();

  await expect(app.food.meals).toContainText([name]);
  await expect.poll(() => user.listMeals()).toMatchObject([{ method: 'plan', recipe_name: name }]);
});

test('a swapped plan stays on target, and survives an offline restart', async ({
  app,
  device,
  user,
}) => {
  await device.launchAppAs(user, '/meal-plan');
  const dinner = app.mealPlan.getRecipeName('Dinner');
  const originalName = await dinner.innerText();

  await app.mealPlan.getMeal('Dinner').getButton('Swap').click();
  await expect(dinner).not.toHaveText(originalName);
  const swappedName = await dinner.innerText();
  await device.refuseRequests();
  await device.launchApp('/meal-plan');

  await expect(dinner).toHaveText(swappedName);
  await expect(app.mealPlan.total).toContainText('On target');
});

test('the coach links to the plan', async ({ app, device, user }) => {
  await user.sendMessage('what should I eat?');
  await device.launchAppAs(user, '/coach');

  await app.getButton('Open meal plan').click();

  await expect(app.mealPlan.total).toBeVisible();
});

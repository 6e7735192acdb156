import type { Page } from '@playwright/test';

import type { Server } from '../support/Server';
import { AdjustSheet } from './AdjustSheet';
import { CoachPage } from './CoachPage';
import { FoodPage } from './FoodPage';
import { HistoryPage } from './HistoryPage';
import { ImportPage } from './ImportPage';
import { LifeModePage } from './LifeModePage';
import { MealEntryPage } from './MealEntryPage';
import { MealPlanPage } from './MealPlanPage';
import { OnboardingPage } from './OnboardingPage';
import { PhasePage } from './PhasePage';
import { PhotosPage } from './PhotosPage';
import { PlanPage } from './PlanPage';
import { ProgressPage } from './ProgressPage';
import { Region } from './Region';
import { SessionPage } from './SessionPage';
import { SettingsPage } from './SettingsPage';
import { SignInPage } from './SignInPage';
import { SwapSheet } from './SwapSheet';
import { TodayPage } from './TodayPage';

export class App extends Region {
  readonly adjust = new AdjustSheet(this.root);
  readonly coach = new CoachPage(this.root);
  readonly food = new FoodPage(this.root);
  readonly mealPlan = new MealPlanPage(this.root);
  readonly history = new HistoryPage(this.root);
  readonly imports = new ImportPage(this.root);
  readonly lifeMode = new LifeModePage(this.root);
  readonly mealEntry = new MealEntryPage(this.root);
  readonly onboarding = new OnboardingPage(this.root);
  readonly phase = new PhasePage(this.root);
  readonly photos = new PhotosPage(this.root);
  readonly plan = new PlanPage(this.root);
  readonly progress = new ProgressPage(this.root);
  readonly session = new SessionPage(this.root);
  readonly settings = new SettingsPage(this.root);
  readonly signIn: SignInPage;
  readonly swap = new SwapSheet(this.root);
  readonly today = new TodayPage(this.root);

  constructor(page: Page, server: Server) {
    super(page);
    this.signIn = new SignInPage(page, server);
  }

  async openTab(name: string): Promise<void> {
    await this.root.getByRole('tab', { name }).click();
  }
}

export { MealPlanScreen as default } from '@/components/mealPlan/MealPlanScreen';

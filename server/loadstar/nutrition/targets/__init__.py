"""Daily calorie and macronutrient targets, and the TDEE that they come from."""

// Prints the geometric problems of movements: `npm run demos:check -- [EXERCISE | PATTERN]...`.
import { selectExercises } from '../catalogue';
import { getMovement } from '../movements';
import { findProblems } from '../problems';

for (const { key } of selectExercises(process.argv.slice(2))) {
  for (const problem of findProblems(getMovement(key))) {
    console.log(`${key}: ${problem}`);
    process.exitCode = 1;
  }
}

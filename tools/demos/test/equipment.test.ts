import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readCatalogue } from '../catalogue';
import { createStill } from '../clip';
import type { MaterialName } from '../equipment/shapes';
import { getMovement } from '../movements';

/** Returns the keys of the clips that show `material`, but require none of `equipmentCodes`. */
function listUnexpectedKeys(material: MaterialName, equipmentCodes: string[]): string[] {
  return readCatalogue()
    .filter(
      ({ requiredEquipment }) => !requiredEquipment.some((code) => equipmentCodes.includes(code)),
    )
    .map(({ key }) => key)
    .filter((key) =>
      createStill(getMovement(key), 0).shapes.some((shape) => shape.material === material),
    );
}

test('only an exercise that requires a bench or a station shows padding', () => {
  // The Nordic curl's padding wraps its barbell.
  assert.deepEqual(listUnexpectedKeys('padding', ['bench', 'cable', 'machine']), ['nordic_curl']);
});

test('only an exercise that requires weights shows them', () => {
  const equipmentCodes = ['barbell', 'cable', 'dumbbells', 'kettlebell', 'machine'];

  assert.deepEqual(listUnexpectedKeys('weight', equipmentCodes), []);
});

test('only an exercise that requires bands shows one', () => {
  assert.deepEqual(listUnexpectedKeys('band', ['bands']), []);
});

test('only an exercise that requires a bar, a handle or a station shows steel', () => {
  const equipmentCodes = ['barbell', 'cable', 'dumbbells', 'machine', 'pullup_bar'];

  assert.deepEqual(listUnexpectedKeys('steel', equipmentCodes), []);
});

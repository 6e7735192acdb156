import events from './examples/events.json';
import snapshots from './examples/snapshots.json';
import { eventSchema, SIGNED_OUT_SNAPSHOT, snapshotSchema } from './protocol';

it.each(Object.entries(snapshots))('reads every field of the snapshot "%s"', (_name, snapshot) => {
  expect(snapshotSchema.parse(snapshot)).toEqual(snapshot);
});

it.each(Object.entries(events))('reads every field of the event "%s"', (_name, event) => {
  expect(eventSchema.parse(event)).toEqual(event);
});

it('has an example of every event type', () => {
  const types = eventSchema.options.map((option) => option.shape.type.value);

  expect(new Set(Object.values(events).map(({ type }) => type))).toEqual(new Set(types));
});

it('signs a watch out with the example snapshot', () => {
  expect(SIGNED_OUT_SNAPSHOT).toEqual(snapshots.signedOut);
});

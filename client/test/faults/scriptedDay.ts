import { createMeal, getMergedMeals } from '@/api/meals';
import { getMergedPlan } from '@/api/plan';
import { createWeighIn } from '@/api/weighIns';
import { getLocalDate } from '@/utils/dates';

import { PICTURE } from '../FakePhotos';
import { createMealEntry } from '../mealFactories';
import type { TestPhone } from './TestPhone';

export interface Step {
  name: string;
  run(phone: TestPhone): unknown;
}

export function startSession({ account }: TestPhone): Promise<void> {
  const session = getMergedPlan(account)?.sessions.find(({ status }) => status === 'planned');
  if (!session) throw new Error('The plan has no planned session.');
  return account.sessionStore.startSession(session.id);
}

export async function logSet({ account, clock }: TestPhone, kg: number): Promise<void> {
  const set = account.sessionStore.getState().session?.currentSet;
  if (!set) throw new Error('The session has no current set.');
  clock.advanceBy(60_000);
  const outcome = await account.sessionStore.logSet(set.key, { input: { ...set.input, kg } });
  if (outcome !== 'logged') throw new Error(`logSet returned "${outcome}".`);
}

function undoLastSet({ account: { sessionStore } }: TestPhone): Promise<void> {
  const set = sessionStore.getState().session?.lastLoggedSet;
  if (!set) throw new Error('The session has no logged set.');
  return sessionStore.undoSet(set.id);
}

export function logMeal({ account, clock }: TestPhone, name: string): Promise<void> {
  const entries = [createMealEntry({ name })];
  return account.outbox.saveMeal(createMeal({ method: 'search', entries }, clock.now()));
}

function renameFirstMeal({ account }: TestPhone, name: string): Promise<void> {
  const [meal] = getMergedMeals(account);
  if (!meal) throw new Error('The account has no meal.');
  return account.outbox.saveMeal({ ...meal, entries: [createMealEntry({ name })] });
}

function logWeight({ account, clock }: TestPhone, kg: number): Promise<void> {
  return account.outbox.saveWeighIn(createWeighIn({ kg }, clock.now()));
}

async function takePhoto({ account, clock }: TestPhone): Promise<void> {
  const date = getLocalDate(clock.now());
  await account.photoOutbox.addPhoto(PICTURE, { purpose: 'progress', date });
}

/** Every kind of write, made offline, with an edit, a deletion and a discard of synced records. */
export const SCRIPTED_DAY: Step[] = [
  { name: 'weigh in', run: (phone) => logWeight(phone, 80) },
  { name: 'log breakfast', run: (phone) => logMeal(phone, 'Oats') },
  { name: 'start a session', run: startSession },
  { name: 'log a set', run: (phone) => logSet(phone, 100) },
  { name: 'sync', run: (phone) => phone.goOnline() },
  { name: 'go offline', run: (phone) => phone.goOffline() },
  { name: 'log a second set', run: (phone) => logSet(phone, 102.5) },
  { name: 'discard the session', run: ({ account }) => account.sessionStore.discardSession() },
  { name: 'restart the session', run: startSession },
  { name: 'log a lighter set', run: (phone) => logSet(phone, 90) },
  { name: 'log a wrong set', run: (phone) => logSet(phone, 92.5) },
  { name: 'undo the wrong set', run: undoLastSet },
  { name: 'finish the session', run: ({ account }) => account.sessionStore.finishSession() },
  { name: 'start a walk', run: ({ account }) => account.cardioStore.startTimer('walk') },
  { name: 'finish the walk', run: ({ account }) => account.cardioStore.finishTimer(30) },
  { name: 'correct breakfast', run: (phone) => renameFirstMeal(phone, 'Eggs') },
  { name: 'write to the coach', run: ({ account }) => account.messageOutbox.addMessage('Hello') },
  { name: 'take a photo', run: takePhoto },
  { name: 'sync again', run: (phone) => phone.goOnline() },
];

export const SCRIPTED_DAY_RECORDS = [
  'meal Eggs',
  'message Hello',
  'photo 2027-01-13',
  'session done',
  'set 90 kg',
  'walk 30 min',
  'weigh-in 80 kg',
];

/** Writes one record of each kind, and returns their sorted descriptions. */
export async function logEveryKind(phone: TestPhone): Promise<string[]> {
  const { account, clock } = phone;
  await startSession(phone);
  await logSet(phone, 100);
  await account.sessionStore.finishSession();
  await account.cardioStore.logSession('walk', clock.now(), 30);
  await logMeal(phone, 'Oats');
  await logWeight(phone, 80);
  await account.messageOutbox.addMessage('Hello');
  await takePhoto(phone);
  return [
    'meal Oats',
    'message Hello',
    `photo ${getLocalDate(clock.now())}`,
    'session done',
    'set 100 kg',
    'walk 30 min',
    'weigh-in 80 kg',
  ];
}

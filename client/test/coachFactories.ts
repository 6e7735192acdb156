import type {
  ExchangeResponse,
  MessagePageResponse,
  MessageResponse,
  SendMessageRequest,
  StreakResponse,
} from '@/api/generated';
import type { ThreadData } from '@/coach/thread';
import { createId } from '@/utils/createId';

export function createMessage(overrides: Partial<MessageResponse> = {}): MessageResponse {
  return {
    id: createId(),
    role: 'coach',
    kind: 'chat',
    body: 'Today is Full body A.',
    created_at: '2027-01-13T09:00:00Z',
    is_streak_prompt: false,
    quick_replies: [],
    links: [],
    proposal: null,
    upkeep_report: null,
    meal_card: null,
    weigh_in_card: null,
    ...overrides,
  };
}

export function createMessagePage(
  overrides: Partial<MessagePageResponse> = {},
): MessagePageResponse {
  return { messages: [], next_cursor: null, unread_count: 0, starters: [], ...overrides };
}

export function createThread(page: Partial<MessagePageResponse> = {}): ThreadData {
  return { pages: [createMessagePage(page)], pageParams: [null] };
}

/** Answers `POST /coach/messages` with one reply. */
export function createExchange({ id, body }: SendMessageRequest): ExchangeResponse {
  return {
    message: createMessage({ id, body, role: 'user' }),
    replies: [createMessage({ body: `Reply to ${body}` })],
  };
}

export function createStreak(reminderDates = ['2027-01-13', '2027-01-15']): StreakResponse {
  return {
    day_count: 4,
    last_active_date: '2027-01-11',
    reminder: { dates: reminderDates, hour: 20, title: 'Your streak', body: 'One set keeps it.' },
  };
}

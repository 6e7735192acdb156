import { randomUUID } from 'node:crypto';

import {
  approveProposal,
  createProposal,
  getPlan,
  getProfile,
  getRecentMeals,
  listMemory,
  reportInjury,
  listCoachMessages,
  markCoachMessagesRead,
  revokeToken,
  sendCoachMessage,
  syncItems,
  type BodyRegion,
  type CardioSessionResponse,
  type LoggedSetData,
  type LoggedSetResponse,
  type MealData,
  type MealResponse,
  type MemoryItemResponse,
  type MessageResponse,
  type ProfileResponse,
  type ProposalRequest,
  type SessionResponse,
  type StartLifeMode,
  type SyncRequest,
  type TokenResponse,
} from '../../client/api/generated';
import { createClient, type Client } from '../../client/api/generated/client';

/** An account's direct access to the API, for arranging and asserting the server's state. */
export class User {
  readonly email: string;
  readonly client: Client;

  constructor(
    apiUrl: string,
    readonly credentials: TokenResponse,
  ) {
    this.email = credentials.user.email;
    this.client = createClient({
      baseURL: apiUrl,
      auth: credentials.token,
      proxy: false,
      throwOnError: true,
    });
  }

  async getProfile(): Promise<ProfileResponse | null> {
    return (await getProfile({ client: this.client, throwOnError: true })).data;
  }

  /** The first session of the current plan, whatever its status. */
  async getFirstSession(): Promise<SessionResponse> {
    const { data: plan } = await getPlan({ client: this.client, throwOnError: true });
    const [session] = plan.sessions;
    if (!session) throw new Error(`The plan of ${this.email} has no sessions.`);
    return session;
  }

  /** The sets logged in the first session. */
  async listLoggedSets(): Promise<LoggedSetResponse[]> {
    return (await this.getFirstSession()).logged_sets;
  }

  /** Changes a logged set as another device would. */
  async updateSet(set: LoggedSetResponse, changes: Partial<LoggedSetData>): Promise<void> {
    const { id, revision, ...values } = set;
    const data = { ...values, is_deleted: false, ...changes };
    await this.syncItem({ entity: 'logged_set', id, sequence: 1, base_revision: revision, data });
  }

  private async syncItem(item: SyncRequest['items'][number]): Promise<void> {
    const { data: response } = await syncItems({
      client: this.client,
      throwOnError: true,
      body: { device_id: randomUUID(), items: [item] },
    });
    const [result] = response.results;
    if (result?.status !== 'applied') throw new Error(`Sync returned ${JSON.stringify(result)}.`);
  }

  /** Proposes and approves `operation` as another device would. */
  async changeFirstSession(operation: ProposalRequest['operations'][number]): Promise<void> {
    const { id: sessionId } = await this.getFirstSession();
    await this.changePlan({ scope: 'session', session_id: sessionId, operations: [operation] });
  }

  async startLifeMode(lifeMode: Omit<StartLifeMode, 'kind'>): Promise<void> {
    const operations = [{ kind: 'start_life_mode' as const, ...lifeMode }];
    await this.changePlan({ scope: 'template', session_id: null, operations });
  }

  private async changePlan(body: ProposalRequest): Promise<void> {
    const { data: proposal } = await createProposal({
      client: this.client,
      throwOnError: true,
      body,
    });
    await approveProposal({ client: this.client, path: { proposal_id: proposal.id } });
  }

  /** This week's walks and runs. */
  async listCardioSessions(): Promise<CardioSessionResponse[]> {
    return (await getPlan({ client: this.client, throwOnError: true })).data.cardio_sessions;
  }

  /** The recent meals and the drafts, oldest first. */
  async listMeals(): Promise<MealResponse[]> {
    return (await getRecentMeals({ client: this.client, throwOnError: true })).data.meals;
  }

  /** Logs a text meal at `time` as another device would. The server parses `text`. */
  async logMeal(text: string, time: Date, changes: Partial<MealData> = {}): Promise<void> {
    const data: MealData = {
      date: time.toISOString().slice(0, 10),
      logged_at: time.toISOString(),
      method: 'text',
      status: 'saved',
      text,
      is_parse_pending: true,
      entries: [],
      is_deleted: false,
      ...changes,
    };
    await this.syncItem({ entity: 'meal', id: randomUUID(), sequence: 1, base_revision: 0, data });
  }

  /** Leaves the proposal with replacements unanswered. */
  async reportInjury(bodyRegion: BodyRegion): Promise<void> {
    await reportInjury({ client: this.client, body: { body_region: bodyRegion } });
  }

  async listMemory(): Promise<MemoryItemResponse[]> {
    return (await listMemory({ client: this.client, throwOnError: true })).data.items;
  }

  /** The newest page of the coach's thread, newest first. */
  async listMessages(): Promise<MessageResponse[]> {
    return (await listCoachMessages({ client: this.client, throwOnError: true })).data.messages;
  }

  async markMessagesRead(): Promise<void> {
    const [newestMessage] = await this.listMessages();
    if (!newestMessage) return;
    await markCoachMessagesRead({ client: this.client, body: { message_id: newestMessage.id } });
  }

  /** Writes to the coach as another device would. */
  async sendMessage(body: string): Promise<void> {
    await sendCoachMessage({ client: this.client, body: { id: randomUUID(), body } });
  }

  /** The exercise of every planned entry of every session, with repeats. */
  async listPlannedExerciseIds(): Promise<string[]> {
    const { data: plan } = await getPlan({ client: this.client, throwOnError: true });
    return plan.sessions.flatMap(({ exercises }) =>
      exercises.map(({ exercise_id }) => exercise_id),
    );
  }

  async revokeToken(): Promise<void> {
    await revokeToken({ client: this.client, throwOnError: true });
  }
}

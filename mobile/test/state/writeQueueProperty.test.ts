import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { ApiError, NetworkError } from '../../api/errors';
import { FakeStorage } from '../fakes/FakeStorage';
import { loadQueue } from './queueHarness';

/**
 * A phone whose requests stay in flight until a step answers them, and a server that ignores the
 * replay of the write that it applied last to an entity, as idempotent routes do.
 */
class Simulation {
  readonly acceptedWrites = [];
  readonly appliedWrites = [];
  private readonly storage = new FakeStorage();
  private queue;
  private request = null;
  private userId: string | null = 'first';
  private isOnline = true;

  async restartApp() {
    this.queue?.stopSending();
    if (this.request) this.applyRequest();
    this.request = null;
    this.queue = await loadQueue(this.storage, () => this.createSender());
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
  }

  switchUser(userId: string) {
    this.userId = userId;
  }

  async enqueueWrite([operation, entityIndex]: [string, number]) {
    const entityIds = this.listEntityIds();
    const number = this.acceptedWrites.length;
    const entityId =
      operation === 'create' ? `entity-${number}` : entityIds[entityIndex % entityIds.length];
    if (!this.userId || !entityId) return;
    const write = { operation, entityId, number, userId: this.userId };
    await this.queue.enqueueWrite(this.userId, write);
    this.acceptedWrites.push(write);
  }

  answerRequest(outcome: string) {
    if (!this.request) return;
    if (outcome === 'success' || outcome === 'lostResponse') this.applyRequest();
    if (outcome === 'success') {
      this.request.resolve();
    } else if (outcome === 'unauthorized') {
      this.userId = null;
      this.request.reject(new ApiError(401, 'unauthorized', ''));
    } else {
      this.request.reject(new NetworkError());
    }
    this.request = null;
  }

  async runStep([methodName, argument]) {
    await this[methodName](argument);
    void this.queue.flushEntries();
    await setImmediate();
  }

  async drainQueue() {
    this.isOnline = true;
    for (const userId of ['first', 'second']) {
      await this.runStep(['switchUser', userId]);
      while (this.request) await this.runStep(['answerRequest', 'success']);
    }
    this.queue.stopSending();
  }

  private createSender() {
    const { userId } = this;
    if (!userId || !this.isOnline) return null;
    const sendWrite = (write) =>
      new Promise((resolve, reject) => (this.request = { write, userId, resolve, reject }));
    return { userId, sendWrite };
  }

  private applyRequest() {
    const { write, userId } = this.request;
    const lastWrite = this.appliedWrites.findLast(({ entityId }) => entityId === write.entityId);
    if (lastWrite?.number !== write.number) this.appliedWrites.push({ ...write, userId });
  }

  private listEntityIds() {
    const ownWrites = this.acceptedWrites.filter((write) => write.userId === this.userId);
    const lastOperations = new Map(ownWrites.map((write) => [write.entityId, write.operation]));
    return [...lastOperations].filter(([, operation]) => operation !== 'delete').map(([id]) => id);
  }
}

function defineStep(weight: number, methodName: string, argument) {
  return { weight, arbitrary: fc.tuple(fc.constant(methodName), argument) };
}

const stepArbitrary = fc.oneof(
  defineStep(
    6,
    'enqueueWrite',
    fc.tuple(fc.constantFrom('create', 'update', 'update', 'delete'), fc.nat(5)),
  ),
  defineStep(
    5,
    'answerRequest',
    fc.constantFrom('success', 'lostRequest', 'lostResponse', 'unauthorized'),
  ),
  defineStep(2, 'switchUser', fc.constantFrom('first', 'second')),
  defineStep(2, 'setOnline', fc.boolean()),
  defineStep(1, 'restartApp', fc.constant(null)),
);

it('applies each accepted write once, in order and as its own user, unless a delete cancels it', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const simulation = new Simulation();
      await simulation.restartApp();

      for (const step of steps) await simulation.runStep(step);
      await simulation.drainQueue();

      for (const entityId of new Set(simulation.acceptedWrites.map((write) => write.entityId))) {
        const accepted = simulation.acceptedWrites.filter((write) => write.entityId === entityId);
        const applied = simulation.appliedWrites.filter((write) => write.entityId === entityId);
        expect(listAllowedHistories(accepted)).toContainEqual(applied);
      }
    },
  );

  await fc.assert(property, { seed: 20270107, numRuns: 500 });
});

/** A deleted entity has no writes at all, or its earliest writes and then the delete. */
function listAllowedHistories(acceptedWrites) {
  const lastWrite = acceptedWrites.at(-1);
  if (lastWrite.operation !== 'delete') return [acceptedWrites];
  return [[], ...acceptedWrites.map((_, count) => [...acceptedWrites.slice(0, count), lastWrite])];
}

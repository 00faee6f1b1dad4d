import { answerChallenge, type ExchangeResult, submitProof } from '@foyer/ble-protocol/exchange';
import type { BleConnection } from '../../adapters/ble-central';
import type { CredentialCache, UnlockCredential } from './credential-cache';

/** No proof is sent later than this after the exchange began, so that no door opens late. */
const PROOF_DEADLINE_MS = 7000;
/** Leaves the controller its 3 s for the relay after the latest proof. */
const EXCHANGE_TIMEOUT_MS = PROOF_DEADLINE_MS + 4000;

/** After "connection_failed" no proof was sent, so the door certainly stayed locked. */
export type ExchangeOutcome = ExchangeResult | 'connection_failed' | 'no_credential';

/** Denials that a newer credential may overcome. */
const STALE_CREDENTIAL_OUTCOMES: ExchangeOutcome[] = ['unauthenticated', 'revoked', 'expired'];

async function runExchange(
  openConnection: () => Promise<BleConnection>,
  { credential, secretKey }: UnlockCredential,
): Promise<ExchangeOutcome> {
  // A timestamp, because timers do not fire while the app is suspended.
  const proofDeadlineMs = Date.now() + PROOF_DEADLINE_MS;
  let connection: BleConnection | undefined;
  let failureOutcome: ExchangeOutcome = 'connection_failed';

  async function exchangeMessages(): Promise<ExchangeOutcome> {
    try {
      connection = await openConnection();
      const proof = await answerChallenge(connection, credential, secretKey);
      if (Date.now() >= proofDeadlineMs) return failureOutcome;
      failureOutcome = 'unconfirmed';
      return await submitProof(connection, proof);
    } catch {
      return failureOutcome;
    } finally {
      connection?.disconnect();
    }
  }

  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      connection?.disconnect();
      resolve(failureOutcome);
    }, EXCHANGE_TIMEOUT_MS);
    void exchangeMessages().then((outcome) => {
      clearTimeout(timer);
      resolve(outcome);
    });
  });
}

/** Presents the door's credential once. It never rejects. */
export async function presentCredential(
  credentialCache: CredentialCache,
  { doorId, communityId }: { doorId: string; communityId: string },
  openConnection: () => Promise<BleConnection>,
): Promise<ExchangeOutcome> {
  const credential = credentialCache.getUnlockCredential(doorId);
  if (typeof credential === 'string') return credential;
  const outcome = await runExchange(openConnection, credential);
  if (STALE_CREDENTIAL_OUTCOMES.includes(outcome)) void credentialCache.forceRefresh(communityId);
  return outcome;
}

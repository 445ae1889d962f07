import { isPositionFix, sortOutFixes, WORDING } from '@fdm/contract';
import { bufferReadings } from '../location/buffer.ts';
import { takeReading } from '../location/sampler.ts';
import { hasLocationPermission } from '../phone/policy.ts';
import type { Session } from '../session.ts';
import { done, failed, type Outcome } from './outcome.ts';

const NO_FIX = 'The phone could not get a location';

/** Done only with a fix that the console will show as the phone's position. */
export async function locate(session: Session): Promise<Outcome> {
  if (!session.collecting) return failed('This phone is retired, so it reports no location');
  const facts = await session.phone.read();
  if (!hasLocationPermission(facts) || !facts.locationEnabled) return failed(WORDING.locationDisabled);

  const reading = await takeReading(session, 'high');
  if (!reading)
    return failed(facts.granted.backgroundLocation ? NO_FIX : 'Location allowed only while the app is open');

  // A reading that is not news is answered by the fix already made from it.
  const [added] = await bufferReadings(session, [reading], 'asked');
  const { fixes, lastSentFix } = session.state;
  const fix =
    added ??
    [...fixes.map((buffered) => buffered.fix), lastSentFix]
      .reverse()
      .find((other) => other?.lat === reading.lat && other.lng === reading.lng);
  if (!fix || sortOutFixes([fix], session.now()).good.length === 0) return failed(NO_FIX);

  const result = { fixTakenAt: fix.takenAt, accuracyM: fix.accuracyM };
  if (isPositionFix(fix)) return { ...done(result), fixId: fix.id };
  if (fix.mocked) return failed('The phone gave a faked location', result);
  return failed('The phone could get only a rough location, too vague to show', result);
}

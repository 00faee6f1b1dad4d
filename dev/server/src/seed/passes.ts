import { PassesService } from '@foyer/api/access/passes/passes.service';
import { PersonalPinsService } from '@foyer/api/access/pins/personal-pins.service';
import { formatPin } from '@foyer/contracts/key-pin';
import { getPresetWindow, toIsoWindow } from '@foyer/contracts/key-presets';
import { listPresetDoorIds, PASS_PRESETS } from '@foyer/contracts/pass-presets';
import type { CreatePassInput, Pass } from '@foyer/contracts/passes';
import { subDays } from 'date-fns/subDays';
import type { SeedContext } from './seed-context';

type PassSeed = Pick<CreatePassInput, 'holderName' | 'purpose' | 'weeklyHours'>;

function issuePass(
  { app, clock, community, doors, members }: SeedContext,
  ageDays: number,
  seed: PassSeed,
): Promise<Pass> {
  const { duration, weeklyHours } = PASS_PRESETS[seed.purpose];
  clock.setTime(subDays(new Date(), ageDays));
  return app.get(PassesService).createPass(members.manager, {
    doorIds: listPresetDoorIds(seed.purpose, Object.values(doors)),
    ...toIsoWindow(getPresetWindow(duration, community.timezone, clock.getNow())),
    singleUse: false,
    weeklyHours,
    ...seed,
  });
}

/** Issues a current pass, one that ends soon and an expired one, and gives Marco a personal PIN. */
export async function seedPassesAndPins(context: SeedContext): Promise<void> {
  const { app, members, addShortcut } = context;
  await issuePass(context, 80, { holderName: 'Brightside Cleaning', purpose: 'vendor' });
  await issuePass(context, 3, { holderName: 'Dana Whitfield', purpose: 'tour' });

  // Without weekly hours, so that Delivery can be tried at any time of day.
  const carrierPass = await issuePass(context, 2, {
    holderName: 'City Mail',
    purpose: 'carrier',
    weeklyHours: null,
  });
  if (carrierPass.pin) {
    addShortcut({
      label: 'Carrier’s PIN',
      description: 'For Delivery on the kiosk',
      code: formatPin(carrierPass.pin),
    });
  }

  const { pin } = await app
    .get(PersonalPinsService)
    .createPin(members.marco, members.marco.membershipId);
  addShortcut({
    label: 'Personal PIN',
    description: 'Opens Marco’s doors from a kiosk',
    code: formatPin(pin),
  });
}

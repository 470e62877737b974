import type { Clock } from '@core/shop/time';
import { demoCalendar } from './calendar';
import { loadPeople } from './people';
import { loadMoney, loadProjects } from './projects';
import { loadSite } from './site';

/** Fills an empty project on the emulators, through the real importers and handlers. */
export async function seedDemoShop(clock: Clock = Date.now): Promise<void> {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('The demo shop has public passwords, so it goes only into the emulators.');
  }
  const calendar = demoCalendar(clock());
  await loadSite(calendar.now);
  await Promise.all([loadPeople(calendar), loadProjects(calendar)]);
  await loadMoney(calendar);
}

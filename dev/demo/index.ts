import type { Clock } from '@core/shop/time';
import { makeRequests } from './approvals';
import { demoCalendar } from './calendar';
import { workJobs } from './history';
import { loadJobs } from './jobs';
import { loadPeople } from './people';
import { loadMoney, loadProjects } from './projects';
import { loadSite } from './site';
import { loadCasting } from './story';

/** Fills an empty project on the emulators, through the real importers and handlers. */
export async function seedDemoShop(clock: Clock = Date.now): Promise<void> {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('The demo shop has public passwords, so it goes only into the emulators.');
  }
  const calendar = demoCalendar(clock());
  await loadSite(calendar.now);
  await Promise.all([loadPeople(calendar), loadProjects(calendar)]);
  const [jobs, as] = await Promise.all([loadJobs(calendar), loadCasting(), loadMoney(calendar)]);
  await workJobs(jobs, as, calendar);
  await makeRequests(as, calendar);
}

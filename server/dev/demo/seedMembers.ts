import { DAY_MS } from '../../src/domain/calendar.js';
import { requireFound } from '../../src/domain/errors/DomainError.js';
import { hashSecret } from '../../src/domain/secrets.js';
import type { MemberCaller } from '../../src/http/callers.js';
import { findMemberCaller } from '../../src/modules/auth/callers.repository.js';
import { registerMember } from '../../src/modules/memberAccount/registerMember.js';
import type { DemoContext } from './demoContext.js';
import { DEMO_STORE_SLUG } from './testLogins.js';

const DEMO_MEMBERS = [
  { name: 'Mara Quill', phone: '202 555 0143', daysAgo: 58 },
  { name: 'Teo Varn', phone: '202 555 0177', daysAgo: 51 },
  { name: 'Zoë Lind', phone: '202 555 0112', daysAgo: 44 },
  { name: 'Ines Halloway', phone: '202 555 0190', daysAgo: 40 },
  { name: 'Omar Brandt', phone: '202 555 0168', daysAgo: 33 },
  { name: 'Lin Wei', phone: '202 555 0125', daysAgo: 20 },
  { name: 'Priya Raman', phone: '202 555 0131', daysAgo: 9 },
  { name: 'Diego Salas', phone: '202 555 0154', daysAgo: 3 },
  { name: 'Noor Haddad', phone: '202 555 0186', daysAgo: 1 },
];

export async function seedMembers(context: DemoContext): Promise<MemberCaller[]> {
  const members: MemberCaller[] = [];
  for (const { name, phone, daysAgo } of DEMO_MEMBERS) {
    context.clock.setTime(context.seededAt.getTime() - daysAgo * DAY_MS);
    const { token } = await registerMember(
      context,
      DEMO_STORE_SLUG,
      { name, phone, consent: true },
      'en',
      'seedDemoStore',
    );
    members.push(requireFound(await findMemberCaller(context.database, hashSecret(token)), 'member', name));
  }
  return members;
}

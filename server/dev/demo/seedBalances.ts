import { HOUR_MS } from '../../src/domain/calendar.js';
import { updateMemberAccount } from '../../src/modules/memberAccount/memberAccount.service.js';
import { createMemberCode } from '../../src/modules/memberAccount/memberCodes.js';
import { createTopUp } from '../../src/modules/members/memberBalance.service.js';
import type { TopUpInput } from '../../src/modules/members/memberTransactions.schemas.js';
import { createIdempotencyScope, type DemoContext, type DemoStore } from './demoContext.js';

const TOP_UPS_BY_NAME: Record<string, TopUpInput> = {
  'Mara Quill': { amount: 5000, bonus: 500, paymentMethod: 'card' },
  'Teo Varn': { amount: 8000, bonus: 600, paymentMethod: 'cash' },
  'Ines Halloway': { amount: 4000, bonus: 0, paymentMethod: 'card' },
  'Lin Wei': { amount: 10_000, bonus: 1000, paymentMethod: 'transfer' },
};

const BIRTHDAYS_BY_NAME: Record<string, string> = { 'Mara Quill': '03-14', 'Lin Wei': '09-02' };

export async function seedBalances(context: DemoContext, { owner, members }: DemoStore): Promise<void> {
  for (const memberCaller of members) {
    const { id, name, registeredAt } = memberCaller.member;
    const topUp = TOP_UPS_BY_NAME[name];
    const birthday = BIRTHDAYS_BY_NAME[name];
    context.clock.setTime(registeredAt.getTime() + HOUR_MS);
    if (topUp) {
      // The code keeps the member's device signed in for the later seeders.
      const { code } = await createMemberCode(context, memberCaller);
      await createTopUp(context, owner, id, { ...topUp, memberCode: code }, createIdempotencyScope());
    }
    if (birthday) {
      await updateMemberAccount(context, memberCaller, { birthday });
    }
  }
}

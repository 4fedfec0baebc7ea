import { DAY_MS } from '../../src/domain/calendar.js';
import { createAnnouncement } from '../../src/modules/announcements/announcements.service.js';
import { setAutomation } from '../../src/modules/automations/automations.service.js';
import { issueJoinCoupon } from '../../src/modules/automations/issueJoinCoupon.js';
import { runTransaction } from '../../src/database/transaction.js';
import type { AutomationTrigger } from '../../src/domain/marketing.js';
import type { CouponTemplateInput } from '../../src/modules/coupons/coupons.schemas.js';
import { createCouponTemplate } from '../../src/modules/coupons/couponTemplates.service.js';
import { issueCoupons } from '../../src/modules/coupons/issueCoupons.js';
import { createIdempotencyScope, type DemoContext, type DemoStore } from './demoContext.js';

interface DemoTemplate extends CouponTemplateInput {
  daysAgo: number;
  trigger?: AutomationTrigger;
  isIssuedToAll?: boolean;
}

const DEMO_TEMPLATES: DemoTemplate[] = [
  { daysAgo: 59.5, title: '$10 reward', type: 'amount', value: 1000, minSpend: 0, validDays: 60, pointsCost: 400 },
  { daysAgo: 59.4, title: 'Free drink', type: 'amount', value: 400, minSpend: 0, validDays: 30, pointsCost: 150 },
  {
    daysAgo: 59.3,
    title: 'We miss you',
    type: 'amount',
    value: 800,
    minSpend: 2000,
    validDays: 7,
    pointsCost: null,
    trigger: 'inactive',
  },
  {
    daysAgo: 59,
    title: 'Welcome treat',
    type: 'percent',
    value: 10,
    minSpend: 0,
    validDays: 30,
    pointsCost: null,
    trigger: 'joined',
  },
  {
    daysAgo: 8,
    title: '$5 off lunch',
    type: 'amount',
    value: 500,
    minSpend: 2000,
    validDays: 14,
    pointsCost: null,
    isIssuedToAll: true,
  },
];

const DEMO_ANNOUNCEMENTS = [
  { daysAgo: 21, pinned: false, text: 'We now deliver within 3 km. Order from this page and follow it to your door.' },
  { daysAgo: 2, pinned: true, text: 'Hand-pulled noodles are back every Friday.' },
];

export async function seedMarketing(context: DemoContext, { owner, members }: DemoStore): Promise<void> {
  for (const { daysAgo, trigger, isIssuedToAll, ...input } of DEMO_TEMPLATES) {
    context.clock.setTime(context.seededAt.getTime() - daysAgo * DAY_MS);
    const template = await createCouponTemplate(context, owner, input, createIdempotencyScope());
    if (trigger) {
      await setAutomation(context, owner, trigger, { enabled: true, couponTemplateId: template.id });
    }
    if (isIssuedToAll) {
      await issueCoupons(context, owner, template.id, { segment: 'all' }, createIdempotencyScope());
    }
  }
  // The members were seeded before the `joined` automation existed.
  for (const { member } of members) {
    context.clock.setTime(member.registeredAt);
    await runTransaction(context.database, (transaction) =>
      issueJoinCoupon(context, transaction, owner.store, member.id),
    );
  }
  for (const { daysAgo, ...input } of DEMO_ANNOUNCEMENTS) {
    context.clock.setTime(context.seededAt.getTime() - daysAgo * DAY_MS);
    await createAnnouncement(context, owner, { ...input, send: true }, createIdempotencyScope());
  }
}

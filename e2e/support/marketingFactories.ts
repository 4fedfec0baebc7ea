export function createCouponTemplate(staffClient, overrides = {}) {
  return staffClient.callOperation('createCouponTemplate', {
    body: {
      title: '$5 off lunch',
      type: 'amount',
      value: 500,
      minSpend: 0,
      validDays: 14,
      pointsCost: null,
      ...overrides,
    },
  });
}

export async function issueCouponToAll(staffClient, overrides = {}) {
  const template = await createCouponTemplate(staffClient, overrides);
  await staffClient.callOperation('issueCoupons', {
    params: { couponTemplateId: template.id },
    body: { segment: 'all' },
  });
  return template;
}

/** Gives the store's only member `amount` points. */
export async function grantPoints(staffClient, amount) {
  const { entries } = await staffClient.callOperation('searchMembers');
  await staffClient.callOperation('adjustMemberPoints', {
    params: { memberId: entries[0].id },
    body: { amount, reason: 'Opening points' },
  });
}

/** Books today's evening slot at `slotIndex`, where 0 is 17:00. */
export async function createReservation(memberClient, store, { slotIndex = 8, partySize = 2, note = '' } = {}) {
  const { slots } = await memberClient.callOperation('getReservationAvailability', {
    params: { storeSlug: store.slug },
  });
  const { startsAt } = slots.filter((slot) => slot.dayPeriod === 'evening')[slotIndex];
  return memberClient.callOperation('createReservation', { body: { startsAt, partySize, note } });
}

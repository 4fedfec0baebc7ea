import { screen, userEvent } from '@testing-library/react-native';
import { fillField, pressButton, selectRadio, setSwitch } from '@/src/test/interactions';
import { getRequests, mockApi, NETWORK_FAILURE } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

const TEMPLATE = {
  id: 'template-1',
  title: '$5 off lunch',
  type: 'amount',
  value: 500,
  minSpend: 3000,
  validDays: 14,
  pointsCost: null,
  issuedCount: 940,
  usedCount: 312,
  salesTotal: 780_000,
  lastSegment: null,
  automationTriggers: [],
};

async function openMarketing(responses = {}, options = {}) {
  mockApi({
    listCouponTemplates: [TEMPLATE],
    getSegmentCounts: { all: 3, new: 1, frequent: 0, inactive: 2 },
    ...responses,
  });
  await renderApp('/marketing', options);
}

async function issueToAllMembers() {
  await pressButton('Issue');
  await selectRadio(/All members/);
  await pressButton('Review');
  await pressButton(/ 3 coupons$/);
}

it('explains the missing permission to a role without marketing.send', async () => {
  await openMarketing({}, { permissions: ['orders.manage'] });

  expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
});

describe('coupon templates', () => {
  it('shows the used and issued counts and the sales', async () => {
    await openMarketing();

    expect(await screen.findByText('312 used of 940 issued')).toBeOnTheScreen();
    expect(screen.getByText('$7,800.00 in sales')).toBeOnTheScreen();
  });

  it('creates a template with its amount in minor units', async () => {
    await openMarketing({ createCouponTemplate: TEMPLATE });
    await pressButton('New coupon');
    await fillField('Coupon name', 'Lunch');
    await fillField('Discount', '8,50');

    await pressButton('Save');

    expect(getRequests('createCouponTemplate')[0].body).toEqual({
      title: 'Lunch',
      type: 'amount',
      value: 850,
      minSpend: 0,
      validDays: 14,
      pointsCost: null,
    });
  });

  it('shows a field error for a percentage above 100', async () => {
    await openMarketing();
    await pressButton('Edit coupon');
    await selectRadio('Percent off');
    await fillField('Discount', '101');

    await pressButton('Save');

    expect(await screen.findByText('Enter a whole number from 1 to 100')).toBeOnTheScreen();
  });

  it('asks before it archives a template', async () => {
    await openMarketing();
    await pressButton('Edit coupon');

    await pressButton('Archive');

    expect(await screen.findByText('Archive “$5 off lunch”?')).toBeOnTheScreen();
  });
});

describe('issuing', () => {
  it('mentions no pushes when no sender accepted any', async () => {
    await openMarketing({ issueCoupons: { id: 'batch-1', segment: 'all', recipientCount: 3, pushCount: 0 } });

    await issueToAllMembers();

    expect(await screen.findByText('Delivered to 3 inboxes')).toBeOnTheScreen();
  });

  it('keeps the Idempotency-Key when an unanswered request is repeated', async () => {
    await openMarketing({ issueCoupons: NETWORK_FAILURE });
    await issueToAllMembers();

    await pressButton(/ 3 coupons$/);

    const [firstRequest, secondRequest] = getRequests('issueCoupons');
    expect(secondRequest.headers['Idempotency-Key']).toBe(firstRequest.headers['Idempotency-Key']);
  });

  it('disables Review for a segment without members', async () => {
    await openMarketing();
    await pressButton('Issue');

    await selectRadio(/Regulars/);

    expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
  });

  it('sends the ids of the selected members', async () => {
    const members = [
      { id: 'member-1', name: 'Mara Quill', phone: '+12025550143' },
      { id: 'member-2', name: 'Teo Varn', phone: '+12025550177' },
    ];
    await openMarketing({
      searchMembers: { entries: members, nextOffset: null },
      issueCoupons: { id: 'batch-1', segment: 'selected', recipientCount: 1, pushCount: 0 },
    });
    await pressButton('Issue');
    await selectRadio(/Chosen members/);
    await pressButton('Continue');
    await userEvent.press(await screen.findByRole('checkbox', { name: /Teo Varn/ }));
    await pressButton('Review');

    await pressButton(/ 1 coupon$/);

    expect(getRequests('issueCoupons')[0].body).toEqual({ segment: 'selected', memberIds: ['member-2'] });
  });

  it('lists a member selected in an earlier search after the search is cleared', async () => {
    const mara = { id: 'member-1', name: 'Mara Quill', phone: '+12025550143' };
    const teo = { id: 'member-2', name: 'Teo Varn', phone: '+12025550177' };
    await openMarketing({ searchMembers: ({ query }) => ({ entries: [query.text ? teo : mara], nextOffset: null }) });
    await pressButton('Issue');
    await selectRadio(/Chosen members/);
    await pressButton('Continue');
    await fillField('Search by name or phone', 'Teo');
    await userEvent.press(await screen.findByRole('checkbox', { name: /Teo Varn/ }));

    await pressButton('Clear');
    await screen.findByText('Mara Quill');

    expect(screen.getByRole('checkbox', { name: /Teo Varn/ })).toBeChecked();
  });

  it('omits Chosen members without members.view', async () => {
    await openMarketing({}, { permissions: ['marketing.send'] });

    await pressButton('Issue');
    await screen.findByText('Regulars');

    expect(screen.queryByText('Chosen members')).not.toBeOnTheScreen();
  });
});

describe('automations', () => {
  it('enables the birthday automation with its saved template', async () => {
    const automation = { trigger: 'birthday', enabled: false, couponTemplateId: 'template-1' };
    await openMarketing({ listAutomations: [automation], setAutomation: automation });
    await selectRadio('Automations');

    await setSwitch('On a birthday', true);

    expect(getRequests('setAutomation')[0].body).toEqual({ enabled: true, couponTemplateId: 'template-1' });
  });

  it('enables an automation without a template with the one that is selected', async () => {
    const automation = { trigger: 'birthday', enabled: false, couponTemplateId: null };
    await openMarketing({ listAutomations: [automation], setAutomation: automation });
    await selectRadio('Automations');
    await setSwitch('On a birthday', true);

    await selectRadio(/off lunch/);

    expect(getRequests('setAutomation')[0].body).toEqual({ enabled: true, couponTemplateId: 'template-1' });
  });

  it('gives the number of members who are already inactive before it enables that automation', async () => {
    await openMarketing({ listAutomations: [{ trigger: 'inactive', enabled: false, couponTemplateId: 'template-1' }] });
    await selectRadio('Automations');

    await setSwitch('After 30 days away', true);

    expect(await screen.findByText(/2 members are already away/)).toBeOnTheScreen();
  });
});

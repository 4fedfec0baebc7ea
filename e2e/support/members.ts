import { chooseMenuAction } from './actionMenu';
import { registerMember } from './factories';
import { createPaidOrder } from './orderFactories';

export const MEMBER_PIN = '481526';

/** Creates a store whose member, Mara Quill, has one settled order of 48.00. `params` holds her memberId. */
export async function createMemberWithOrder(request) {
  const fixture = await createPaidOrder(request, 'accepted', 'ready', 'completed');
  const { member } = fixture.order;
  return { ...fixture, params: { memberId: member.id }, memberPath: `/members/${member.id}` };
}

export function signInSecondDevice(request, store) {
  return registerMember(request, store, { name: 'Mara' });
}

export async function chooseMemberAction(staffPage, name) {
  await staffPage.getByRole('button', { name: 'More actions' }).click();
  await chooseMenuAction(staffPage, name);
}

/** Opens the code sheet from My account, and returns the typeable code. */
export async function openMemberCode(memberPage) {
  await memberPage.getByRole('button', { name: 'Your member code' }).click();
  return memberPage
    .getByRole('dialog')
    .getByText(/^\w{4} \w{4}$/)
    .textContent();
}

export async function submitNewMemberPin(memberPage) {
  await memberPage.getByRole('button', { name: 'Set a PIN' }).click();
  await memberPage.getByLabel('6-digit PIN').fill(MEMBER_PIN);
  await memberPage.getByLabel('Repeat PIN').fill(MEMBER_PIN);
  await memberPage.getByRole('button', { name: 'Save' }).click();
  await memberPage.getByText('Your PIN is set.').waitFor();
}

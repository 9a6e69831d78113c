import { generateContact, PASSWORD, readLatestCode } from './account';

/** Returns the invitation's code. `typedContact` is how the inviter types `contact`. */
export async function inviteCashier(owner, contact = generateContact(), typedContact = contact) {
  await owner.openTab('Home');
  await owner.tapButton('Team');
  await owner.tapButton('Invite someone');
  await owner.fillField('Name', 'Binta Kane');
  await owner.fillField('Phone or e-mail', typedContact);
  await owner.tapButton('Send');
  await owner.expectText('Invited');
  await owner.tapButton('Back');
  return readLatestCode(contact);
}

export async function joinStore(device, code) {
  await device.tapButton('I have an invitation');
  await device.fillField('Invitation code', code);
  await device.tapButton('Continue');
  await device.expectText('Boutique Awa is expecting you');
  await device.fillField('Password', PASSWORD);
  await device.tapButton('Join the store');
  await device.tapButton('It is written down');
  await device.expectText('Hello Binta');
}

export async function openSecurity(device) {
  await device.openTab('Me');
  await device.tapRow('Security');
}

export async function choosePin(device, pin) {
  await openSecurity(device);
  await device.page.getByRole('switch', { name: 'PIN' }).click();
  await device.fillField('6-digit PIN', pin);
  await device.fillField('The same PIN again', pin);
  await device.tapButton('Save');
  await device.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await device.tapButton('Back');
}

export async function lockApp(device) {
  await device.openTab('Me');
  await device.tapRow('Lock or switch person');
}

import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  pressButton,
  renderApp,
  renderEditor,
  selectTab,
} from '../../../../dev/testing/renderApp';
import { formatPrice } from '../formatPrice';

const BUY_LABEL = 'Buy · $9.99 a year';

/** From the Advanced tab's Speed Map entry. Returns the store. */
async function openPaywall(billingState = {}) {
  const { billing } = await renderEditor(
    { durationMs: 1000, keyEstimate: 'inconclusive' },
    createTestServices(billingState),
  );
  await selectTab('Advanced');
  await pressButton('Speed Map, needs Pro');
  await screen.findByText('Giusto Pro');
  return billing;
}

function findSpeedMap() {
  return screen.findByText('2 of 64 points');
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

test('acceptance check 8: without Pro, Speed Map opens the Paywall, and a purchase opens the editor', async () => {
  await openPaywall();
  await pressButton(BUY_LABEL);
  expect(await findSpeedMap()).toBeOnTheScreen();
});

test('leaving the Speed Map after a purchase returns to the Editor', async () => {
  await openPaywall();
  await pressButton(BUY_LABEL);
  await pressButton('Cancel');
  expect(await findButton('Speed Map')).toBeOnTheScreen();
});

test('Buy is disabled while the price loads', async () => {
  const { billing } = await renderApp();
  billing.holdRequests();
  await pressButton('Settings');
  await pressButton(/Not active/);
  expect(await findButton('Loading the price…')).toBeDisabled();
});

test('Buy and Restore are disabled during a slow purchase', async () => {
  const billing = await openPaywall();
  await findButton(BUY_LABEL);
  billing.holdRequests();
  await pressButton(BUY_LABEL);
  expect(await findButton('Buying…')).toBeDisabled();
  expect(await findButton('Restore')).toBeDisabled();
});

test('a pending purchase disables Buy, and opens the editor when it completes', async () => {
  const billing = await openPaywall({ purchaseOutcome: 'pending' });
  await pressButton(BUY_LABEL);
  expect(await findButton('Purchase pending')).toBeDisabled();
  billing.completePendingPurchase();
  expect(await findSpeedMap()).toBeOnTheScreen();
});

test('a cancelled purchase offers Buy again', async () => {
  await openPaywall({ purchaseOutcome: 'cancelled' });
  await pressButton(BUY_LABEL);
  expect(await findButton(BUY_LABEL)).toBeEnabled();
});

test('a failed purchase keeps Pro locked', async () => {
  await openPaywall({ purchaseOutcome: 'error' });
  await pressButton(BUY_LABEL);
  await screen.findByText('The purchase did not go through.');
  await pressButton('Close');
  expect(await findButton('Speed Map, needs Pro')).toBeOnTheScreen();
});

test('a failed purchase can be tried again', async () => {
  const billing = await openPaywall({ purchaseOutcome: 'error' });
  await pressButton(BUY_LABEL);
  await findButton('Try again');
  billing.setPurchaseOutcome('success');
  await pressButton('Try again');
  expect(await findSpeedMap()).toBeOnTheScreen();
});

test('offline, the price needs a connection and loads on a retry', async () => {
  const billing = await openPaywall({ isOffline: true });
  await screen.findByText('Needs a connection.');
  billing.setOffline(false);
  await pressButton('Try again');
  expect(await findButton(BUY_LABEL)).toBeEnabled();
});

test.each([BUY_LABEL, 'Restore'])(
  'after going offline, "%s" needs a connection',
  async name => {
    const billing = await openPaywall();
    await findButton(BUY_LABEL);
    billing.setOffline(true);
    await pressButton(name);
    expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen();
  },
);

test('a store failure while loading the price offers a retry', async () => {
  await openPaywall({ isFailing: true });
  await screen.findByText('The store did not answer. Try again.');
  expect(await findButton('Try again')).toBeEnabled();
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall();
  await pressButton('Restore');
  expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test('Restore opens the editor when the account owns Pro', async () => {
  const billing = await openPaywall();
  billing.setOwned(true);
  await pressButton('Restore');
  expect(await findSpeedMap()).toBeOnTheScreen();
});

test('a purchase from Settings shows success', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/Not active/);
  await pressButton(BUY_LABEL);
  expect(await screen.findByText('Pro is active.')).toBeOnTheScreen();
});

test.each(['Terms', 'Privacy'])('%s opens its page', async name => {
  await openPaywall();
  await userEvent.press(screen.getByRole('link', { name }));
  expect(
    await screen.findByRole('heading', { name: new RegExp(`^${name}`) }),
  ).toBeOnTheScreen();
});

test('a period of several units is written in the plural', () => {
  const period = { unit: 'month', count: 3 };
  expect(formatPrice({ price: '4,99 €', period })).toBe(
    '4,99 € every 3 months',
  );
});

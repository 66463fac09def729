import { MINUTE_MS } from '@dinfa/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildBucket } from '../../../core/test/stations/builders';
import { FAKE_APPROVAL_DELAY_MS } from '../../../dev/fakes/FakeBilling';
import { NetworkError } from '../../api/errors';
import { StoreUnavailableError } from '../../state/dependencies/billing';
import { advanceTime, launchApp, pressControl, restartApp, setOnline } from '../support/app';
import { createPhone, createSignedInPhone } from '../support/phone';

async function openStore(phone = createSignedInPhone()) {
  await launchApp(phone, '/profile');
  await pressControl(/^Store/);
  await advanceTime();
  return phone;
}

async function buyBadge(phone, outcome = 'active') {
  phone.billing.chooseOutcome = async () => outcome;
  await pressControl('Buy for ฿99.00');
  await advanceTime();
}

describe('buying', () => {
  it.each([
    ['pending', 'Pending'],
    ['active', 'Active'],
    ['failed', 'Failed'],
    ['refunded', 'Refunded'],
  ])('records and shows the state %s', async (state, label) => {
    const phone = await openStore();

    await buyBadge(phone, state);

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(phone.backend.purchases.rows).toMatchObject([{ productId: 'supporter_badge', state }]);
  });

  it('stops offering an active product', async () => {
    await buyBadge(await openStore());

    expect(screen.queryByRole('button', { name: 'Buy for ฿99.00' })).toBeNull();
  });

  it('records nothing for a cancelled purchase', async () => {
    const phone = await openStore();

    await buyBadge(phone, 'cancelled');

    expect(screen.getByText('Purchase cancelled. You were not charged.')).toBeOnTheScreen();
    expect(phone.backend.purchases.rows).toEqual([]);
  });

  it('activates a pending purchase when the store approves it', async () => {
    await buyBadge(await openStore(), 'pending');

    await advanceTime(FAKE_APPROVAL_DELAY_MS);

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('sends a guest to sign-in before any payment', async () => {
    const phone = await openStore(createPhone());

    await buyBadge(phone);

    expect(screen.getByLabelText(/E-mail/i)).toBeOnTheScreen();
    expect(await phone.billing.restore()).toEqual([]);
  });
});

describe('finishing a transaction', () => {
  async function buyWhileServerFails() {
    const phone = await openStore();
    phone.backend.failures.recordPurchase = new NetworkError('Timeout');
    await buyBadge(phone);
    phone.backend.failures.recordPurchase = undefined;
    return phone;
  }

  it('finishes it once the server has recorded it', async () => {
    const phone = await openStore();

    await buyBadge(phone);

    expect(await phone.billing.listUnfinishedTransactions()).toEqual([]);
  });

  it('leaves it unfinished while the server is unreachable', async () => {
    const phone = await buyWhileServerFails();

    expect(screen.getByText(/You do not need to pay again/)).toBeOnTheScreen();
    expect(await phone.billing.listUnfinishedTransactions()).toHaveLength(1);
  });

  it('leaves it unfinished while the server records it as pending', async () => {
    const phone = await openStore();
    const { purchases } = phone.backend;
    const pendingPurchase = purchases.addPurchase({
      productId: 'supporter_badge',
      state: 'pending',
    });
    jest.spyOn(purchases, 'addPurchase').mockReturnValue(pendingPurchase);

    await buyBadge(phone);

    expect(await phone.billing.listUnfinishedTransactions()).toHaveLength(1);
  });

  it('retries at start-up', async () => {
    const phone = await buyWhileServerFails();

    await restartApp(phone);

    expect(phone.backend.purchases.rows).toMatchObject([{ state: 'active' }]);
    expect(await phone.billing.listUnfinishedTransactions()).toEqual([]);
  });

  it('retries after a minute', async () => {
    await buyWhileServerFails();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('activates what the store account owns', async () => {
    const phone = await openStore();
    phone.billing.addTransaction('supporter_badge', phone.userId);

    await pressControl('Restore purchases');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openStore();

    await pressControl('Restore purchases');

    expect(await screen.findByText('No purchases to restore were found.')).toBeOnTheScreen();
  });

  it("explains another account's purchase and restores the rest", async () => {
    const phone = await openStore();
    phone.billing.addTransaction('station_year_history', 'another-user');
    phone.billing.addTransaction('supporter_badge', phone.userId);

    await pressControl('Restore purchases');

    expect(await screen.findByText(/belongs to another Dinfa account/)).toBeOnTheScreen();
    expect(phone.backend.purchases.rows).toMatchObject([{ productId: 'supporter_badge' }]);
  });
});

describe('without a store', () => {
  it('shows stored purchases offline, and disables buying', async () => {
    const phone = await openStore();
    await buyBadge(phone);
    await setOnline(phone, false);

    await restartApp(phone, '/store');

    expect(screen.getByText('You are offline. Connect to buy or restore.')).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy for ฿199.00' })).toBeDisabled();
  });

  it('recovers from an unavailable store on retry', async () => {
    const phone = createSignedInPhone();
    jest.spyOn(phone.billing, 'listProducts').mockRejectedValueOnce(new StoreUnavailableError());
    await openStore(phone);
    expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Buy for ฿99.00' })).toBeOnTheScreen();
  });
});

describe('products', () => {
  async function selectYearRange() {
    const phone = createSignedInPhone();
    phone.backend.stations.addStation(phone.userId);
    phone.backend.stations.buckets = [buildBucket('2026-03-01T00:00:00.000Z', { tempC: 31 })];
    await launchApp(phone, '/stations');
    await pressControl(/Farm station/);
    fireEvent.press((await screen.findAllByRole('radio', { name: '1 year' }))[0]);
    await advanceTime();
    return phone;
  }

  it('shows the badge on the profile', async () => {
    await buyBadge(await openStore());

    await pressControl('Back');

    expect(await screen.findByText('Supporter')).toBeOnTheScreen();
  });

  it("shows the badge on a supporter's post", async () => {
    const phone = createSignedInPhone();
    const post = phone.backend.community.addPost(phone.userId);
    post.author = { ...post.author, isSupporter: true };

    await launchApp(phone, '/community');

    expect(await screen.findByText('Supporter')).toBeOnTheScreen();
  });

  it('exports a year of readings after a purchase from the chart', async () => {
    const phone = await selectYearRange();
    fireEvent.press(screen.getAllByRole('button', { name: 'See it in the Store' })[0]);
    await pressControl('Buy for ฿199.00');
    await pressControl('Back');

    await pressControl(/Export readings/);

    expect(phone.sharing.shareFile.mock.calls[0][0].text).toContain('2026-03-01T00:00:00.000Z');
  });
});

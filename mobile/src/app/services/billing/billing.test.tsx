import type { NativeOffer } from '../../../../modules/store-billing';
import { createBilling } from '.';

const mockModule = { listOffers: jest.fn(), purchaseOffer: jest.fn() };
jest.mock('../../../../modules/store-billing', () => ({ getStoreBillingModule: () => mockModule }));

function createOffer(offerToken: string, introPhases: NativeOffer['introPhases']): NativeOffer {
  return { productId: 'pinecap_pro_yearly', offerToken, recurringPrice: '19,99 €', introPhases };
}

const BASE_OFFER = createOffer('base', []);
const TRIAL_OFFER = createOffer('trial', [{ period: 'P1W', isFree: true }]);

test('lists only the plans that the store sells, with its price text', async () => {
  mockModule.listOffers.mockResolvedValue([BASE_OFFER]);

  expect(await createBilling().listOffers()).toEqual([
    { plan: 'yearly', price: '19,99 €', hasTrial: false },
  ]);
});

test.each([
  [{ period: 'P1W', isFree: true }, true],
  [{ period: 'P7D', isFree: true }, true],
  [{ period: 'P3D', isFree: true }, false],
  [{ period: 'P1W', isFree: false }, false],
])('the introductory phase %j gives hasTrial %s', async (phase, expected) => {
  mockModule.listOffers.mockResolvedValue([BASE_OFFER, createOffer('intro', [phase])]);

  expect(await createBilling().listOffers()).toMatchObject([{ hasTrial: expected }]);
});

test.each([
  [true, 'trial'],
  [false, 'base'],
])('with hasTrial %s, buys the %s offer', async (hasTrial, expectedToken) => {
  mockModule.listOffers.mockResolvedValue([TRIAL_OFFER, BASE_OFFER]);

  await createBilling().purchaseOffer({ plan: 'yearly', price: '19,99 €', hasTrial });

  expect(mockModule.purchaseOffer).toHaveBeenLastCalledWith('pinecap_pro_yearly', expectedToken);
});

test('rejects the purchase of a plan that the store has withdrawn', async () => {
  mockModule.listOffers.mockResolvedValue([]);

  const purchase = createBilling().purchaseOffer({ plan: 'yearly', price: '', hasTrial: false });

  await expect(purchase).rejects.toThrow('pinecap_pro_yearly');
});

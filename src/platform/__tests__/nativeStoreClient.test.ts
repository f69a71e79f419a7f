import { createNativeError, installNativeModule } from './nativeModules';

const REQUEST_NAMES = [
  'getProduct',
  'startPurchase',
  'getPurchases',
  'acknowledgePurchase',
  'syncPurchases',
];
const nativeBilling = installNativeModule('NativeStoreBilling', [
  ...REQUEST_NAMES,
  'onPurchasesChange',
]);
const { nativeStoreClient } = require('../nativeStoreClient');

describe.each(REQUEST_NAMES)('%s', requestName => {
  test.each([
    ['offline', 'offline'],
    ['cancelled', 'cancelled'],
    ['store_error', 'unexpected_error'],
  ])('maps the native code %s to %s', async (nativeCode, code) => {
    nativeBilling[requestName].mockRejectedValue(createNativeError(nativeCode));

    await expect(nativeStoreClient[requestName]('id')).rejects.toMatchObject({
      name: 'AppError',
      code,
    });
  });
});

test('onPurchasesChange returns a function that ends the subscription', () => {
  const remove = jest.fn();
  nativeBilling.onPurchasesChange.mockReturnValue({ remove });

  nativeStoreClient.onPurchasesChange(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});

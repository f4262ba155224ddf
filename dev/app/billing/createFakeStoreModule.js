import { Platform } from 'react-native';
import { STAND_IN_URL } from '../devHost';

/** Returns the EtudioStore native module, played by the stand-in server. Its /billing page decides each outcome. */
export default function createFakeStoreModule(teacherId) {
  return {
    source: Platform.OS === 'ios' ? 'appStore' : 'playStore',

    getPrices: async () => ({ etudio_monthly: '$14.99', etudio_annual: '$149.99' }),

    async purchase(productId, accountToken) {
      const response = await fetch(`${STAND_IN_URL}/billing/purchases`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ productId, accountToken }),
      });
      const { receipt, errorCode } = await response.json();
      if (errorCode) throw Object.assign(new Error(`the fake store answered ${errorCode}`), { code: errorCode });
      return receipt;
    },

    async findReceipt() {
      const response = await fetch(`${STAND_IN_URL}/billing/teachers/${teacherId}/receipt`);
      return response.json();
    },

    finishPurchase: async () => {},
  };
}

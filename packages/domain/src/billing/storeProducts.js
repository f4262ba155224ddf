/** Each plan is the same product id in both stores. */
export const PRODUCT_IDS_BY_PLAN = { monthly: 'etudio_monthly', annual: 'etudio_annual' };

/** Returns the plan that `productId` sells, or undefined. */
export function findPlanOfProduct(productId) {
  return Object.keys(PRODUCT_IDS_BY_PLAN).find((plan) => PRODUCT_IDS_BY_PLAN[plan] === productId);
}

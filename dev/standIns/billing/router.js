import { ensureAccountToken } from '@etudio/backend/src/billing/preparePurchase.js';
import { readPurchaseBinding, readSubscription } from '@etudio/backend/src/billing/subscriptionRecords.js';
import { readRecords } from '@etudio/backend/src/core/firestoreRecords.js';
import { findPlanOfProduct, SUBSCRIPTION_STATUSES } from '@etudio/domain';
import { minutesToMilliseconds } from 'date-fns';
import { json, Router, urlencoded } from 'express';
import { createDevContext } from '../../createDevContext.js';
import { renderPage } from '../renderPage.js';
import { reportStatus, sellPlan, setStoreBehavior, STORE_BEHAVIORS } from './controls.js';

const TEMPLATE_URL = new URL('controlPage.mustache', import.meta.url);

/** Serves the control page, and the store's side of the app's fake native module. */
export function createBillingRouter(context = createDevContext()) {
  const store = context.stores.playStore;

  async function describeTeacher(teacher) {
    const subscription = await readSubscription(context, teacher.id);
    const binding = await readPurchaseBinding(context, teacher.id);
    const { behavior } = store.readCustomer(binding?.accountToken);
    return {
      ...teacher,
      subscription: subscription && { ...subscription, periodEnd: new Date(subscription.periodEnd).toLocaleString() },
      behaviors: Object.entries(STORE_BEHAVIORS).map(([value, { label }]) => ({
        value,
        label,
        isCurrent: value === behavior,
      })),
    };
  }

  async function showControlPage(request, response) {
    const users = await readRecords(context.db.collection('users').where('role', '==', 'teacher'));
    const teachers = await Promise.all(users.map(describeTeacher));
    response.send(await renderPage(TEMPLATE_URL, { pageTitle: 'Billing', teachers, statuses: SUBSCRIPTION_STATUSES }));
  }

  async function changeStatus({ params, body: { status, remainingMinutes }, baseUrl }, response) {
    const hasEnded = status === 'expired' || status === 'pastDue';
    const periodEnd = context.getNow() + (hasEnded ? 0 : minutesToMilliseconds(Number(remainingMinutes)));
    await reportStatus(context, params.teacherId, { status, periodEnd });
    response.redirect(303, baseUrl);
  }

  async function changeBehavior({ params, body, baseUrl }, response) {
    await setStoreBehavior(context, params.teacherId, body.behavior);
    response.redirect(303, baseUrl);
  }

  function sellProduct({ body: { accountToken, productId } }, response) {
    response.json(sellPlan(context, { accountToken, plan: findPlanOfProduct(productId) }));
  }

  async function sendReceipt({ params }, response) {
    const accountToken = await ensureAccountToken(context, params.teacherId);
    response.json(store.readCustomer(accountToken).purchase ? accountToken : null);
  }

  return Router()
    .use(json(), urlencoded())
    .get('/', showControlPage)
    .post('/teachers/:teacherId/status', changeStatus)
    .post('/teachers/:teacherId/behavior', changeBehavior)
    .get('/teachers/:teacherId/receipt', sendReceipt)
    .post('/purchases', sellProduct);
}

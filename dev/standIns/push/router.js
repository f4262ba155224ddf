import { json, Router, urlencoded } from 'express';
import { renderPage } from '../renderPage.js';

const TEMPLATE_URL = new URL('pushPage.mustache', import.meta.url);
const MAX_PUSH_COUNT = 200;

/** Lists the pushes that would have been sent. A tap made on the page waits until that phone's preview takes it. */
export function createPushRouter() {
  let pushes = [];
  const tapsByToken = new Map();

  function recordPush({ body: push }, response) {
    const entry = { ...push, payloadJson: JSON.stringify(push.payload), time: new Date().toLocaleTimeString() };
    pushes = [entry, ...pushes].slice(0, MAX_PUSH_COUNT);
    response.sendStatus(204);
  }

  async function showPushes(request, response) {
    response.send(await renderPage(TEMPLATE_URL, { pageTitle: 'Pushes', pushes }));
  }

  function storeTap({ params, body, baseUrl }, response) {
    tapsByToken.set(params.token, JSON.parse(body.payloadJson));
    response.redirect(303, baseUrl);
  }

  function takeTap({ params }, response) {
    response.json(tapsByToken.get(params.token) ?? null);
    tapsByToken.delete(params.token);
  }

  return Router()
    .use(json(), urlencoded())
    .get('/', showPushes)
    .post('/', recordPush)
    .post('/taps/:token', storeTap)
    .delete('/taps/:token', takeTap);
}

import { Router } from 'express';

export function createBillingRouter() {
  return Router();
}

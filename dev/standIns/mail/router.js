import { Router } from 'express';

export function createMailRouter() {
  return Router();
}

import { requireSubscription } from './access.js';
import { createRefusal } from './errors.js';

function requireRole(caller, roles) {
  if (!caller) throw createRefusal('unauthenticated', 'signed-out', 'the request has no ID token');
  if (!roles.includes(caller.role)) {
    throw createRefusal(
      'permission-denied',
      'wrong-role',
      `role must be ${roles.join(' or ')}, received ${caller.role}`,
    );
  }
}

function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.map((issue) => `input.${issue.path.join('.')}: ${issue.message}`);
  throw createRefusal('invalid-argument', 'invalid-input', issues.join('; '));
}

/**
 * Checks a request's role, input and subscription, then runs the callable's handler.
 *
 * A callable is `{ roles, schema, requiresSubscription?, handler }`, with `isPublic: true` in place of `roles` when it
 * needs no sign-in. The handler receives `(context, { caller, input, ipAddress })`; `caller` is null when signed out.
 */
export async function runCallable(context, callable, { auth, input, ipAddress }) {
  const caller = auth ? { id: auth.uid, role: auth.token.role, token: auth.token } : null;
  if (!callable.isPublic) requireRole(caller, callable.roles);
  const parsedInput = parseInput(callable.schema, input);
  if (callable.requiresSubscription) await requireSubscription(context, caller.id);
  return callable.handler(context, { caller, input: parsedInput, ipAddress });
}

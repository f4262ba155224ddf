import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import useAdapters from '../useAdapters';
import useProfiles from '../useProfiles';
import useToast from '../useToast';
import findNotificationRoute, { CURRENT_SCREEN } from './findNotificationRoute';

const DEFERRED_TAP_TTL_MS = 2 * 60 * 1000;

// A tap that waits for another profile to open. It is kept here because a profile switch remounts every component.
let deferredTap = null;

function isRouteOpen(navigation, route) {
  if (route === CURRENT_SCREEN) return true;
  const { name, params } = navigation.getCurrentRoute();
  return name === route.name && Object.entries(route.params).every(([key, value]) => params[key] === value);
}

/**
 * Opens the screen of a tapped notification, and hides a push about the screen that is open.
 * It never switches profiles, so a tap cannot pass the parent's PIN.
 */
export default function useNotificationRouting() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { notifications } = useAdapters();
  const { profiles, session } = useProfiles();
  const showToast = useToast();

  function openRoute(route) {
    if (!isRouteOpen(navigation, route)) navigation.dispatch(StackActions.push(route.name, route.params));
  }

  function deferTap(payload) {
    const recipient = profiles.find(({ userId }) => userId === payload.recipientId);
    if (!recipient) return;
    deferredTap = { payload, expiresAt: Date.now() + DEFERRED_TAP_TTL_MS };
    if (recipient.role === 'student') showToast(t('otherProfile'));
    else openRoute({ name: 'UnlockProfile', params: { userId: recipient.userId } });
  }

  const handleTap = useLatestCallback((payload) => {
    deferredTap = null;
    const route = findNotificationRoute(payload, session);
    if (route) openRoute(route);
    else deferTap(payload);
  });

  const openDeferredTap = useLatestCallback(() => {
    if (!deferredTap || Date.now() > deferredTap.expiresAt) return;
    if (findNotificationRoute(deferredTap.payload, session)) handleTap(deferredTap.payload);
  });

  const choosePresentation = useLatestCallback((payload) => {
    const route = findNotificationRoute(payload, session);
    const isVisible = !route || !isRouteOpen(navigation, route);
    // A sound would be captured in a recording, so only a call makes one while the app is open.
    return { isVisible, hasSound: isVisible && payload.kind === 'liveLesson' };
  });

  useEffect(openDeferredTap, [openDeferredTap]);
  useEffect(() => notifications.watchTaps(handleTap), [notifications, handleTap]);
  useEffect(() => notifications.watchForegroundPushes(choosePresentation), [notifications, choosePresentation]);
}

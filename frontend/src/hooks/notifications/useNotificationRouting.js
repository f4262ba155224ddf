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
    deferredTap = null;
    if (!isRouteOpen(navigation, route)) navigation.dispatch(StackActions.push(route.name, route.params));
  }

  const handleTap = useLatestCallback((payload) => {
    const route = findNotificationRoute(payload, session);
    if (route) {
      openRoute(route);
    } else if (profiles.some(({ userId }) => userId === payload.recipientId)) {
      deferredTap = { payload, expiresAt: Date.now() + DEFERRED_TAP_TTL_MS };
      showToast(t('otherProfile'));
    }
  });

  const openDeferredTap = useLatestCallback(() => {
    if (!deferredTap || Date.now() > deferredTap.expiresAt) return;
    const route = findNotificationRoute(deferredTap.payload, session);
    if (route) openRoute(route);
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

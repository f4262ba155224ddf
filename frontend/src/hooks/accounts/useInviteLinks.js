import { parseInviteLink } from '@etudio/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useAdapters from '../useAdapters';

// A code that waits for another profile to open. It is kept here because a profile switch remounts every component.
let deferredCode = null;

/** Opens the invite of each deep link, and the invite that the previous profile could not accept. */
export function useInviteLinks() {
  const navigation = useNavigation();
  const { watchAppLinks } = useAdapters();

  useEffect(() => {
    function openInvite(code) {
      if (code) navigation.navigate('AcceptInvite', { code });
    }

    openInvite(deferredCode);
    deferredCode = null;
    return watchAppLinks((url) => openInvite(parseInviteLink(url)));
  }, [navigation, watchAppLinks]);
}

/** Opens `code` again after the next sign-in, sign-out or profile switch, unless the user leaves this screen first. */
export function useDeferredCode(code) {
  const navigation = useNavigation();

  useEffect(() => {
    deferredCode = code;
    return navigation.addListener('beforeRemove', () => {
      deferredCode = null;
    });
  }, [code, navigation]);
}

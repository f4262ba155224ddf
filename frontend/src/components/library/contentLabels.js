import { CONTENT_LEVELS, getLibrarySource } from '@etudio/domain';
import i18n from '../../locales/i18n';
import { formatClock } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const t = i18n.getFixedT(null, 'library');

/** Returns where `content` comes from for `userId`: "Etudio Editions", "Your upload" or "From Omar Haddad". */
export function describeOrigin(content, userId) {
  if (content.source === 'publisher') return content.publisher;
  const source = content.copiedFromId ? 'copy' : getLibrarySource(content, userId);
  return t(`origins.${source}`, { name: content.ownerName });
}

/** "Violin · Level 1 · 0:38" */
export function describeContentDetails({ instrument, level, durationSec }) {
  return joinDetails(
    t(`instruments.${instrument}`),
    level && t('level', { level }),
    durationSec && formatClock(durationSec),
  );
}

export function listLevelOptions() {
  return CONTENT_LEVELS.map((level) => ({ value: level, label: t('level', { level }) }));
}

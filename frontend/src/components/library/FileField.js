import { BYTES_PER_MEGABYTE, MAX_UPLOAD_BYTES } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useFileChooser from '../../hooks/library/useFileChooser';
import { CARD_RADIUS } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import { describeError } from '../../utils/errors';
import FieldFrame from '../forms/FieldFrame';
import Icon from '../ui/Icon';
import IconAction from '../ui/IconAction';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Touchable from '../ui/Touchable';

const ICONS_BY_KIND = { pdf: 'document-text-outline', audio: 'musical-notes-outline' };
const BYTES_PER_KILOBYTE = 1024;

// Sizes are rounded up, so that a file just over a limit never reads as the limit itself.
function describeSize(t, sizeBytes) {
  if (sizeBytes < BYTES_PER_MEGABYTE) return t('files.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) });
  return t('files.megabytes', { size: Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10 });
}

/** Chooses one file of `kind` (`pdf` or `audio`). Its value is that of useFileChooser, or null. */
export default function FileField({ kind, value: file, error, onChange }) {
  const { t } = useTranslation('library');
  const styles = useStyles(createStyles);
  const chooser = useFileChooser(kind, onChange);
  const errorText = chooser.error ? describeError(chooser.error) : error;
  const icon = <IconTile icon={ICONS_BY_KIND[kind]} tone={errorText ? 'red' : 'teal'} />;

  return (
    <FieldFrame label={t(`files.${kind}.label`)} error={errorText}>
      {file ? (
        <View style={[styles.box, errorText && styles.invalid]}>
          <ListRow
            leading={icon}
            title={file.name}
            subtitle={describeSize(t, file.sizeBytes)}
            trailing={<IconAction icon="close" label={t(`files.${kind}.remove`)} onPress={() => onChange(null)} />}
          />
        </View>
      ) : (
        <Touchable
          aria-label={t(`files.${kind}.choose`)}
          onPress={() => chooser.run()}
          style={[styles.box, styles.empty, errorText && styles.invalid]}
        >
          <ListRow
            leading={icon}
            title={t(`files.${kind}.choose`)}
            titleColor="primary"
            subtitle={t(`files.${kind}.hint`, { megabytes: MAX_UPLOAD_BYTES[kind] / BYTES_PER_MEGABYTE })}
            trailing={chooser.isPending ? <ActivityIndicator /> : <Icon name="add" size={24} color="primary" />}
          />
        </Touchable>
      )}
    </FieldFrame>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      padding: 12,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    empty: { borderStyle: 'dashed', borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
  });

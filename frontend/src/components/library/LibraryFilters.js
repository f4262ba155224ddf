import { INSTRUMENTS, LIBRARY_SOURCES } from '@etudio/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useSession from '../../hooks/useSession';
import Row from '../ui/Row';
import { listLevelOptions } from './contentLabels';
import FilterChip from './FilterChip';

/** The filter chips. They offer only the instruments and levels that the library `index` has. */
export default function LibraryFilters({ index, filters, onChange }) {
  const { t } = useTranslation('library');
  const { role } = useSession();

  const optionsByFilter = useMemo(() => {
    const keepAvailable = (name, options) =>
      options.filter(({ value }) => value === filters[name] || index.some(({ content }) => content[name] === value));
    const instrumentOptions = INSTRUMENTS.map((value) => ({ value, label: t(`instruments.${value}`) }));
    return {
      instrument: keepAvailable('instrument', instrumentOptions),
      level: keepAvailable('level', listLevelOptions()),
      source: role === 'teacher' ? LIBRARY_SOURCES.map((value) => ({ value, label: t(`sources.${value}`) })) : [],
    };
  }, [filters, index, role, t]);

  return (
    <Row wrap style={styles.row}>
      {Object.entries(optionsByFilter)
        .filter(([, options]) => options.length > 0)
        .map(([name, options]) => (
          <FilterChip
            key={name}
            label={t(`filters.${name}`)}
            options={options}
            value={filters[name]}
            onChange={(value) => onChange(name, value)}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: 8 },
});

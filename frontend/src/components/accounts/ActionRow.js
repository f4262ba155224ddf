import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';

/** A settings row: an icon, a title and what pressing it does. */
export default function ActionRow({ icon, destructive = false, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={destructive ? 'red' : 'teal'} />}
      titleColor={destructive ? 'danger' : 'text'}
      {...rowProps}
    />
  );
}

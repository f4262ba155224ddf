import IconTile from '../ui/IconTile';

const TILES_BY_SOURCE = {
  publisher: { icon: 'book-outline', tone: 'teal' },
  upload: { icon: 'document-text-outline', tone: 'amber' },
  audioOnly: { icon: 'mic-outline', tone: 'blue' },
};

/** The tinted icon of a content record, or of an assignment's copy of one. */
export default function ContentIcon({ content, size }) {
  return <IconTile {...TILES_BY_SOURCE[content.source]} size={size} />;
}
